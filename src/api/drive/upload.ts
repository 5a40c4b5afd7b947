import { z } from 'zod';
import { CloudError } from '../../services/cloudStore';
import { createId } from '../../utils/id';
import { parseReply, type DriveReply, type SendRequest } from './request';

const UPLOAD_URL = 'https://www.googleapis.com/upload/drive/v3/files';
const JSON_TYPE = 'application/json; charset=UTF-8';

/** A multipart upload holds 5 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8. */
const MAX_MULTIPART_LENGTH = 1_500_000;

const createdFileSchema = z.object({ id: z.string() });

function uploadMultipart(
  sendRequest: SendRequest,
  metadata: string,
  json: string,
): Promise<DriveReply> {
  const boundary = createId();
  const parts = [metadata, json].map(
    part => `--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${part}\r\n`,
  );
  return sendRequest({
    url: `${UPLOAD_URL}?uploadType=multipart&fields=id`,
    method: 'POST',
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: `${parts.join('')}--${boundary}--`,
  });
}

async function uploadResumable(
  sendRequest: SendRequest,
  metadata: string,
  json: string,
): Promise<DriveReply> {
  const headers = { 'Content-Type': JSON_TYPE };
  const reply = await sendRequest({
    url: `${UPLOAD_URL}?uploadType=resumable&fields=id`,
    method: 'POST',
    headers,
    body: metadata,
  });
  const url = reply.headers.get('Location');
  if (!url) {
    throw new CloudError(
      'unreachable',
      'The resumable upload reply has no Location header',
    );
  }
  return sendRequest({ url, method: 'PUT', headers, body: json });
}

/** Creates a file in the app folder and returns its id. */
export async function uploadFile(
  sendRequest: SendRequest,
  name: string,
  json: string,
): Promise<string> {
  const metadata = JSON.stringify({ name, parents: ['appDataFolder'] });
  const sendUpload =
    json.length > MAX_MULTIPART_LENGTH ? uploadResumable : uploadMultipart;
  return parseReply(
    await sendUpload(sendRequest, metadata, json),
    createdFileSchema,
  ).id;
}
