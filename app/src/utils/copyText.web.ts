import {showFailure, showSuccess} from './toasts';

export async function copyText(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
    showSuccess('Copied');
  } catch {
    showFailure('This browser did not allow copying.');
  }
}
