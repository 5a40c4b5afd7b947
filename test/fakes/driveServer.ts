const MAX_MULTIPART_BYTES = 5_000_000;
const SESSION_URL =
  'https://www.googleapis.com/upload/drive/v3/files?uploadType=resumable&upload_id=session';

export function createErrorResponse(code, reason) {
  return Response.json(
    {
      error: { code, message: reason, errors: [{ domain: 'global', reason }] },
    },
    { status: code },
  );
}

/** The documented replies of the Drive v3 app folder, as an in-memory `fetch`. */
export function createFakeDriveServer() {
  const filesById = new Map();
  const accountIdsByToken = new Map([['token', 'account']]);
  let fileCount = 0;
  let sessionMetadata;

  function addFile(name, text) {
    const id = `file${(fileCount += 1)}`;
    filesById.set(id, { id, name, text });
    return id;
  }

  function createFile(metadataJson, text) {
    const { name, parents } = JSON.parse(metadataJson);
    return parents?.[0] === 'appDataFolder'
      ? Response.json({ id: addFile(name, text) })
      : createErrorResponse(403, 'insufficientScopes');
  }

  function listFiles(query) {
    if (query.get('spaces') !== 'appDataFolder') {
      return createErrorResponse(403, 'insufficientScopes');
    }
    // Real page tokens also contain characters that a query must escape.
    const startIndex = Number(query.get('pageToken')?.replace('+&=', '') ?? 0);
    const endIndex =
      startIndex + Math.min(Number(query.get('pageSize') ?? 100), 1000);
    const hasNextPage =
      endIndex < filesById.size &&
      query.get('fields').includes('nextPageToken');
    return Response.json({
      files: [...filesById.values()]
        .slice(startIndex, endIndex)
        .map(({ id, name }) => ({ id, name })),
      nextPageToken: hasNextPage ? `+&=${endIndex}` : undefined,
    });
  }

  function startUpload(query, { headers, body }) {
    if (query.get('uploadType') === 'resumable') {
      sessionMetadata = body;
      return new Response(null, { headers: { Location: SESSION_URL } });
    }
    if (Buffer.byteLength(body) > MAX_MULTIPART_BYTES) {
      return createErrorResponse(413, 'uploadTooLarge');
    }
    const [, boundary] = headers['Content-Type'].split(
      'multipart/related; boundary=',
    );
    const [metadataJson, text] = `\r\n${body}`
      .split(`\r\n--${boundary}`)
      .slice(1, -1)
      .map(part => part.split('\r\n\r\n')[1]);
    return createFile(metadataJson, text);
  }

  function accessFile(method, fileId, query) {
    const file = filesById.get(fileId);
    if (!file) {
      return createErrorResponse(404, 'notFound');
    }
    if (method === 'DELETE') {
      filesById.delete(fileId);
      return new Response(null, { status: 204 });
    }
    return query.get('alt') === 'media'
      ? new Response(file.text)
      : Response.json({ id: fileId });
  }

  async function handleRequest(url, { method = 'GET', ...request }) {
    const { pathname, searchParams } = new URL(url);
    const permissionId = accountIdsByToken.get(
      request.headers.Authorization.replace('Bearer ', ''),
    );
    if (!permissionId) {
      return createErrorResponse(401, 'authError');
    }
    switch (`${method} ${pathname}`) {
      case 'GET /drive/v3/about':
        return Response.json({ user: { permissionId } });
      case 'GET /drive/v3/files':
        return listFiles(searchParams);
      case 'POST /upload/drive/v3/files':
        return startUpload(searchParams, request);
      case 'PUT /upload/drive/v3/files':
        return createFile(sessionMetadata, request.body);
      default:
        return accessFile(
          method,
          pathname.replace('/drive/v3/files/', ''),
          searchParams,
        );
    }
  }

  return {
    filesById,
    accountIdsByToken,
    addFile,
    fetch: jest.fn(handleRequest),
  };
}
