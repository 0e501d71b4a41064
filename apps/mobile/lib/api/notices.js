export function createNoticesApi(callFunction) {
  return {
    notifyParticipants: (input) => callFunction('notifyParticipants', input),
  };
}
