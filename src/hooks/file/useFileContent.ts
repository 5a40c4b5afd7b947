import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  readFileContent,
  type FileContent,
} from '../../stores/file/fileContent';
import type { RecentFile } from '../../types/file';

type FileContentState = {
  /** Undefined while the file is being read. */
  content: FileContent | undefined;
  reloadContent: () => void;
};

/** `file` must not change while the component is mounted. */
export function useFileContent(file: RecentFile): FileContentState {
  const { files } = useServices();
  const [content, setContent] = useState<FileContent>();
  useEffect(() => {
    if (!content) {
      void readFileContent(files, file).then(setContent);
    }
  }, [content, file, files]);
  return { content, reloadContent: () => setContent(undefined) };
}
