export const REFUSAL_MESSAGES = {
  account_disabled: 'Account disabled, contact your agency',
  already_exists: 'This was already added, perhaps on another device',
  deleted: 'This was deleted before your change arrived',
  dependency_refused: 'This depends on another change that could not be saved',
  forbidden: 'You do not have permission to make this change',
  invalid: 'This change is not valid',
  not_found: 'This no longer exists',
  not_on_event: 'You are no longer on this event',
  participant_removed: 'Someone you changed has been taken off this event',
};

export function createRefusal(reason, message = REFUSAL_MESSAGES[reason]) {
  return { reason, message };
}
