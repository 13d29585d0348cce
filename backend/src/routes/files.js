import * as z from 'zod';
import { filePath } from '../../../rules/schemas/fields.js';
import { PICTURE_SIZES } from '../files/picture-cache.js';
import { readFile, uploadFile } from '../services/common/files.js';
import { fileBytes, oneOf, text } from './common.js';

export default [
  {
    method: 'POST',
    url: '/files',
    upload: true,
    summary: 'Upload a photo or a PDF as the multipart field `file`',
    reply: z.object({ path: text, contentType: text }),
    status: 201,
    handle: (context, request) => uploadFile(context, () => request.readUpload()),
  },
  {
    method: 'GET',
    url: '/files/:path',
    download: fileBytes,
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
