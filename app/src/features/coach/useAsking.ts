import {COACH_UNAVAILABLE} from '@bidfinder/core/coach/coach';
import {useNavigation} from '@react-navigation/native';
import {useIsMutating, useMutation} from '@tanstack/react-query';
import {v4 as uuid} from 'uuid';
import {useDraft} from '../../hooks/useDraft';
import {messageOf, RequestError, statusOf} from '../http/RequestError';
import {serverNow} from '../http/serverClock';
import {askCoach, useCoachStatus} from './coachApi';

type Where = {
  draftKey: string;
  threadId: string | undefined;
  noticeId: string | undefined;
  onThread: (threadId: string) => void;
};

export type Asking = {
  draft: string;
  setDraft: (text: string) => void;
  ask: (text: string) => void;
  waiting: boolean;
  needsConsent: boolean;
  /** Forgets the last failure. */
  dismiss: () => void;
  failure: string | null;
};

const CONSENT_NEEDED = 'consent_needed';
const ID_LENGTH = 36;

function describeFailure(error: Error): string | null {
  const status = statusOf(error);
  if (status === 402 || status === 403) {
    return null;
  }
  return status === null || status >= 500 ? COACH_UNAVAILABLE : messageOf(error);
}

/** Sends a question. The draft stays on the device until its answer is there too. */
export function useAsking({draftKey, threadId, noticeId, onThread}: Where): Asking {
  const navigation = useNavigation();
  const {refetch: refetchStatus} = useCoachStatus();
  const [draft, setDraft] = useDraft(draftKey);
  // The id and text of the last try. Sent again under the same id, a question whose reply was lost counts once.
  const [lastTry, setLastTry] = useDraft(`${draftKey}:try`);
  const mutationKey = ['ask', draftKey];

  const asking = useMutation({
    mutationKey,
    async mutationFn(text: string) {
      const messageId = lastTry.slice(ID_LENGTH) === text ? lastTry.slice(0, ID_LENGTH) : uuid();
      setDraft(text);
      setLastTry(messageId + text);
      const answer = await askCoach(
        {text, messageId, threadId, noticeId},
        new Date(serverNow()).toISOString(),
      );
      onThread(answer.threadId);
      setDraft('');
      setLastTry('');
    },
    onError(error) {
      if (statusOf(error) === 402) {
        navigation.navigate('Paywall', {reason: 'questions'});
      } else if (statusOf(error) === 403) {
        void refetchStatus();
      }
    },
  });
  const waiting = useIsMutating({mutationKey}) > 0;

  return {
    draft,
    setDraft,
    waiting,
    ask: text => !waiting && text.trim() !== '' && asking.mutate(text.trim()),
    needsConsent: asking.error instanceof RequestError && asking.error.code === CONSENT_NEEDED,
    dismiss: asking.reset,
    failure: asking.error && describeFailure(asking.error),
  };
}
