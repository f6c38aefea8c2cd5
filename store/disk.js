import { warned } from './notices';

// Room for a capture, its snapshot, the tagged copy and the library's own copy.
const MIN_FREE_BYTES = 50e6;

/** No library has an error code for a full disk, so the free space has to tell. */
export function isDiskFull(files, bytesToWrite = 0) {
  return files.freeBytes() - bytesToWrite < MIN_FREE_BYTES;
}

export const writeFailureReason = (files) => (isDiskFull(files) ? 'storageFull' : 'writeFailed');

export function reportWriteFailure() {
  return (dispatch, getState, { files }) => {
    const reason = writeFailureReason(files);
    dispatch(warned(`notices.${reason}`, `notices.${reason}Hint`));
  };
}
