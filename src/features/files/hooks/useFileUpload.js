import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { uploadFile } from '../api/fileRequests';

/** Picks one file and uploads it. The picked file is kept after a failure, for `retryUpload`. */
export function useFileUpload({ onUploaded }) {
  const { files } = useServices();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef(null);

  const pickMutation = useMutation({ mutationFn: (source) => files.pickFile(source) });
  const uploadMutation = useMutation({
    mutationFn: async ({ file, signal }) =>
      uploadFile(await files.createUploadPart(file), { signal, onProgress: setProgress }),
  });
  const pickedFile = pickMutation.data?.file;

  useEffect(() => {
    if (!pickedFile) return undefined;
    return () => {
      abortControllerRef.current.abort();
      files.deletePickedFile(pickedFile);
    };
  }, [files, pickedFile]);

  function startUpload(file) {
    abortControllerRef.current = new AbortController();
    setProgress(0);
    uploadMutation.mutate(
      { file, signal: abortControllerRef.current.signal },
      { onSuccess: (storedFile) => onUploaded(storedFile) },
    );
  }

  return {
    pickedFile,
    progress,
    pickStatus: pickMutation.data?.status ?? pickMutation.status,
    uploadError: uploadMutation.error,
    pickFile: (source) => pickMutation.mutate(source, { onSuccess: ({ file }) => file && startUpload(file) }),
    retryUpload: () => startUpload(pickedFile),
    discardFile() {
      pickMutation.reset();
      uploadMutation.reset();
    },
  };
}
