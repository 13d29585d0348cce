import * as z from 'zod';
import { filePath } from '../../../rules/schemas/fields.js';
import { readFile, uploadFile } from '../services/common/files.js';
import { fileBytes, text } from './common.js';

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
    handle: (context, { params }) => readFile(context, params.path),
  },
];
