export function createAgencyApi(callFunction) {
  return {
    createAgency: (input) => callFunction('createAgency', input),
    closeAgency: (input) => callFunction('closeAgency', input),
    exportAgency: (input) => callFunction('exportAgency', input),
  };
}
