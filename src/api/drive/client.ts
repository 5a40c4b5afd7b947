import { z } from 'zod';
import type { CloudFiles } from '../../services/cloudStore';
import { createRequestSender, parseReply, type TokenSource } from './request';
import { uploadFile } from './upload';

const API_URL = 'https://www.googleapis.com/drive/v3';
const MAX_PAGE_SIZE = 1000;

const aboutSchema = z.object({ user: z.object({ permissionId: z.string() }) });

const pageSchema = z.object({
  nextPageToken: z.string().optional(),
  files: z.array(z.object({ id: z.string(), name: z.string() })),
});

function getFileUrl(fileId: string): string {
  return `${API_URL}/files/${encodeURIComponent(fileId)}`;
}

function addFileId(
  fileIdsByName: Map<string, string[]>,
  name: string,
  fileId: string,
): void {
  fileIdsByName.set(name, (fileIdsByName.get(name) ?? []).concat(fileId));
}

/**
 * The app folder of Google Drive, through the v3 REST API. Drive addresses files by id,
 * so `read` and `remove` know only the names of the last listing and of later writes.
 */
export function createDriveClient(
  fetchUrl: typeof fetch,
  tokenSource: TokenSource,
): CloudFiles {
  const sendRequest = createRequestSender(fetchUrl, tokenSource);
  // Names are not unique in Drive: a repeated write creates a second file.
  let fileIdsByName = new Map<string, string[]>();
  let account: { accessToken: string; id: string } | undefined;

  return {
    async getAccountId() {
      const accessToken = await tokenSource.getAccessToken();
      if (account?.accessToken !== accessToken) {
        const reply = await sendRequest({
          url: `${API_URL}/about?fields=user(permissionId)`,
        });
        account = {
          accessToken,
          id: parseReply(reply, aboutSchema).user.permissionId,
        };
      }
      return account.id;
    },

    async list() {
      const listedIds = new Map<string, string[]>();
      let pageToken: string | undefined;
      do {
        const query = new URLSearchParams({
          spaces: 'appDataFolder',
          fields: 'nextPageToken,files(id,name)',
          pageSize: String(MAX_PAGE_SIZE),
          ...(pageToken && { pageToken }),
        });
        const page = parseReply(
          await sendRequest({ url: `${API_URL}/files?${query}` }),
          pageSchema,
        );
        page.files.forEach(({ id, name }) => addFileId(listedIds, name, id));
        pageToken = page.nextPageToken;
      } while (pageToken);
      fileIdsByName = listedIds;
      return [...listedIds.keys()];
    },

    async read(name) {
      for (const fileId of fileIdsByName.get(name) ?? []) {
        const reply = await sendRequest({
          url: `${getFileUrl(fileId)}?alt=media`,
          allowsNotFound: true,
        });
        if (reply.ok) {
          return reply.text;
        }
      }
      return undefined;
    },

    async write(name, json) {
      const fileId = await uploadFile(sendRequest, name, json);
      addFileId(fileIdsByName, name, fileId);
    },

    async remove(name) {
      for (const fileId of fileIdsByName.get(name) ?? []) {
        await sendRequest({
          url: getFileUrl(fileId),
          method: 'DELETE',
          allowsNotFound: true,
        });
      }
      fileIdsByName.delete(name);
    },
  };
}
