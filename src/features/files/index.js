export { FileField } from './components/FileField';
export { FilePreview } from './components/FilePreview';
export { FileRow } from './components/FileRow';
export { ZoomableImage } from './components/ZoomableImage';
export { useDownloadCleanup } from './hooks/useDownloadCleanup';
export { useImageQuery } from './hooks/useImageQuery';
