export default ({ waiting, upload, open, own, shared }) => ({
  'GET /health': open(),
  'GET /openapi.json': open(),
  'POST /files': own(upload),
  'GET /files/:path': shared(`/files/${waiting.receiptPath}`),
});
