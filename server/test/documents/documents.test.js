import { beforeEach, describe, expect, it } from 'vitest';
import { createDocument } from '../factories/documents.js';
import { createUploadedFile } from '../factories/files.js';
import { createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const server = await setUpServer();
let team;
let documentsPath;

beforeEach(async () => {
  team = await createTeam(server);
  documentsPath = `/members/${team.staff.id}/documents`;
});

async function addDocument(uploader) {
  const file = await createUploadedFile(team, uploader);
  return uploader.client.post(documentsPath, { title: 'Passport', fileId: file.id });
}

describe('POST /members/:id/documents', () => {
  it("lists a manager's upload for the member, with its local date", async () => {
    server.setCurrentTime('2027-07-11T23:30:00Z');
    await addDocument(team.manager);

    const response = await team.staff.client.get(documentsPath);

    expect(response.body).toMatchObject([
      { title: 'Passport', uploadedDate: '2027-07-12', canDelete: false },
    ]);
  });

  it('lets a member add their own document', async () => {
    const response = await addDocument(team.staff);

    expect(response).toMatchObject({ status: 201, body: { canDelete: true } });
  });

  it('returns 400 with the limit when the member has 100 documents', async () => {
    await Promise.all(Array.from({ length: 100 }, () => createDocument(team)));

    const response = await addDocument(team.manager);

    expect(response).toMatchObject({ status: 400, body: { code: 'too_many_documents' } });
  });
});

describe('DELETE /documents/:id', () => {
  it('deletes the file too', async () => {
    const document = await createDocument(team, team.staff);

    await team.staff.client.delete(`/documents/${document.id}`);

    expect((await team.staff.client.get(`/files/${document.fileId}`)).status).toBe(404);
  });

  it("returns 403 when a member deletes a manager's upload", async () => {
    const document = await createDocument(team, team.manager);

    const response = await team.staff.client.delete(`/documents/${document.id}`);

    expect(response.status).toBe(403);
  });
});
