import { TEMPORARY_DIRECTORY, type Files } from '../services/files';

export function removeTemporaryFiles(files: Files): void {
  files
    .listFiles(TEMPORARY_DIRECTORY)
    .then(paths => Promise.all(paths.map(path => files.removeFile(path))))
    // A file that remains is removed at the next launch.
    .catch(() => {});
}
