import multer from 'multer';
import { ApiError, createValidationError } from '../../lib/errors.js';

const MAX_FILE_MEGABYTES = 10;

const parseMultipartBody = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: MAX_FILE_MEGABYTES * 1024 * 1024, files: 1, fields: 0 },
}).single('file');

/** Middleware that reads the multipart field `file` into `req.file`. */
export function parseUpload(req, res, next) {
  parseMultipartBody(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') {
      next(
        new ApiError(413, 'file_too_large', `That file is too large. The limit is ${MAX_FILE_MEGABYTES} MB.`),
      );
    } else if (error || !req.file) {
      next(createValidationError({ file: 'Choose one photo or PDF.' }));
    } else {
      next();
    }
  });
}
