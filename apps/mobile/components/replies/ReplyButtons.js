import { getReplyId } from '@callboard/core/records';
import { buildReplyValues } from '@callboard/core/replies';
import { AppButton, ButtonRow, useSnackbar } from '@callboard/ui';
import { useAccount, useActions } from '../../context/agency';

const ANSWERS = [
  { answer: 'declined', label: 'Decline', variant: 'secondary' },
  { answer: 'accepted', label: 'Accept', variant: 'primary' },
];

/** Both buttons keep their positions after an answer, so that a double tap cannot reverse it. */
export function ReplyButtons({ event, status, onAnswer }) {
  const { personId } = useAccount();
  const { createRecord } = useActions();
  const showSnackbar = useSnackbar();

  function saveReply(answer) {
    onAnswer?.();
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
      {ANSWERS.map(({ answer, label, variant }) => (
        <AppButton
          key={answer}
          variant={variant}
          label={label}
          aria-label={`${label} ${event.title}`}
          disabled={answer === status}
          onPress={() => saveReply(answer)}
        />
      ))}
    </ButtonRow>
  );
}
