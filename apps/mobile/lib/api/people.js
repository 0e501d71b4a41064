export function createPeopleApi(callFunction) {
  return {
    countPersonEvents: (input) => callFunction('countPersonEvents', input),
    erasePerson: (input) => callFunction('erasePerson', input),
    exportPerson: (input) => callFunction('exportPerson', input),
  };
}
