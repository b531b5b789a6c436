/** The library looks up its native module when it is imported, which the refresh task does not need. */
export function loadDocumentPicker(): typeof import('@react-native-documents/picker') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-documents/picker');
}

/** A rejection handler. Rethrows any error but the user's cancellation. */
export function convertCancellationToNull(error: unknown): null {
  const { errorCodes, isErrorWithCode } = loadDocumentPicker();
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}
