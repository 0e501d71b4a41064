export function createUploadsApi(callFunction) {
  return {
    registerUpload: (input) => callFunction('registerUpload', input),
    discardUploads: (input) => callFunction('discardUploads', input),
  };
}
