import {useMutation} from '@tanstack/react-query';
import {useState, type ComponentProps, type ReactElement} from 'react';
import {messageOf} from '../../features/http/RequestError';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';

type Props = Pick<
  ComponentProps<typeof ConfirmDialog>,
  'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'danger' | 'children'
> & {
  label: string;
  action: () => Promise<unknown>;
  /** Follows the reason for a failure. */
  ifFailed?: string;
};

/** A button that asks first. Its dialog stays open while the action runs, and shows a failure. */
export function ConfirmedButton({label, action, ifFailed = '', ...dialog}: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const run = useMutation({mutationFn: action, onSuccess: () => setAsking(false)});
  return (
    <>
      <Button
        label={label}
        look="outline"
        onPress={() => {
          run.reset();
          setAsking(true);
        }}
      />
      <ConfirmDialog
        {...dialog}
        visible={asking}
        busy={run.isPending}
        error={run.error && `${messageOf(run.error)} ${ifFailed}`.trim()}
        onConfirm={run.mutate}
        onCancel={() => setAsking(run.isPending)}
      />
    </>
  );
}
