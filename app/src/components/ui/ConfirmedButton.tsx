import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState, type ComponentProps, type ReactElement} from 'react';
import {messageOf, statusOf} from '../../features/http/RequestError';
import {showFailure} from '../../utils/toasts';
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
  const failure = run.error && `${messageOf(run.error)} ${ifFailed}`.trim();

  // A refusal often means that the list was out of date, and the fresh one takes this button and its dialog away.
  const unread = useRef<string | null>(null);
  useEffect(() => {
    unread.current = asking && statusOf(run.error) ? messageOf(run.error) : null;
  }, [asking, run.error]);
  useEffect(
    () => () => {
      if (unread.current) {
        showFailure(unread.current);
      }
    },
    [],
  );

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
        error={failure}
        onConfirm={run.mutate}
        onCancel={() => setAsking(run.isPending)}
      />
    </>
  );
}
