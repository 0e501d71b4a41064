import { getReplyId } from '@callboard/core/records';
import { buildReplyValues } from '@callboard/core/replies';
import { AppButton, ButtonRow, useSnackbar } from '@callboard/ui';
import { useAccount, useActions } from '../../context/agency';

/** Offers the answers that differ from the user's current `status`. */
export function ReplyButtons({ event, status }) {
  const { personId } = useAccount();
  const { createRecord } = useActions();
  const showSnackbar = useSnackbar();

  function saveReply(answer) {
    createRecord(
      'replies',
      buildReplyValues(event, personId, answer),
      getReplyId(event.id, personId),
    ).then(
      () => showSnackbar(`You ${answer} ${event.title}`),
      (error) => showSnackbar(error.message),
    );
  }

  return (
    <ButtonRow>
      {status !== 'declined' && (
        <AppButton
          variant="secondary"
          label="Decline"
          aria-label={`Decline ${event.title}`}
          onPress={() => saveReply('declined')}
        />
      )}
      {status !== 'accepted' && (
        <AppButton
          label="Accept"
          aria-label={`Accept ${event.title}`}
          onPress={() => saveReply('accepted')}
        />
      )}
    </ButtonRow>
  );
}
