// Each byte is one argument of `String.fromCharCode`, and engines limit the argument count.
const CHUNK_BYTE_COUNT = 8192;

export const isImageType = (contentType) => contentType.startsWith('image/');

export function toDataUri(bytes, contentType) {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    binaryText += String.fromCharCode.apply(null, bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
  }
  return `data:${contentType};base64,${btoa(binaryText)}`;
}
