import * as z from 'zod';
import { filePath } from '../../../rules/schemas/fields.js';
import { PICTURE_SIZES } from '../files/picture-cache.js';
import { PDF, readFile } from '../services/common/files.js';
import { uploadFile } from '../services/common/uploads.js';
import { fileBytes, oneOf, text } from './common.js';

export default [
  {
    method: 'POST',
    url: '/files',
    upload: true,
    summary: 'Upload a photo or a PDF as the multipart field `file`',
    reply: z.object({ path: text, contentType: text }),
    status: 201,
    handle: (context, request) => uploadFile(context, (work) => request.withUpload(work)),
  },
  {
    method: 'GET',
    url: '/files/:path',
    download: fileBytes,
    produces: ['image/jpeg', PDF],
    summary: 'A file, for those who may see a record that names it',
    params: z.object({ path: filePath }),
    query: z.object({
      size: oneOf(PICTURE_SIZES).describe(
        "A JPEG of the photo, or of a PDF's first page: small, or as wide as a phone",
      ),
    }),
    handle: (context, { params, query }) => readFile(context, params.path, query.size),
  },
];
