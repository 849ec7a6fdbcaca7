import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ApiError } from '../../../api/ApiError';
import { showErrorToast } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { fetchFileBytes } from '../api/fileRequests';
import { isImageType } from '../lib/images';

/** `openFile()` shows a photo in the app, and a PDF in the system viewer. */
export function useOpenFile({ id, name, contentType }, title) {
  const { files } = useServices();
  const navigation = useNavigation();
  const pdfMutation = useMutation({
    mutationFn: async () => files.openPdf({ name, bytes: await fetchFileBytes(id) }),
    onError: (error) =>
      showErrorToast(
        error instanceof ApiError ? error : "We couldn't open that. Check that this phone has a PDF viewer.",
      ),
  });

  function openFile() {
    if (isImageType(contentType)) navigation.navigate('Photo', { id, contentType, title });
    else pdfMutation.mutate();
  }

  return { openFile, isOpening: pdfMutation.isPending };
}
