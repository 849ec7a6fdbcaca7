import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { files } from '../../src/db/schema/files.js';
import { deleteUnattachedFiles } from '../../src/modules/files/fileService.js';
import { createUploadedFile, PDF_CONTENT } from '../factories/files.js';
import { createMember, createTeam } from '../factories/teams.js';
import { setUpServer } from '../support/setUpServer.js';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;
const JPEG_CONTENT = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

const server = await setUpServer();
let team;

beforeEach(async () => {
  team = await createTeam(server);
});

const uploadFile = (content, name = 'Scan.pdf') =>
  team.staff.client.sendRequest('post', '/files', { file: { content, name } });

describe('POST /files', () => {
  it('takes the content type and extension from the content', async () => {
    const response = await uploadFile(JPEG_CONTENT, 'Receipt.pdf');

    expect(response.body).toMatchObject({ name: 'Receipt.jpg', contentType: 'image/jpeg' });
  });

  it.each([
    ['Zwolnienie Łukasza.pdf', 'Zwolnienie Łukasza.pdf'],
    ['../../Café: 50% #2?.PDF', 'Café 50 2.pdf'],
    ['Fit%20note%20%C5%81ukasz.pdf', 'Fit note Łukasz.pdf'],
    ['***.pdf', 'File.pdf'],
    [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(60)}.pdf`],
  ])('sanitises file name %#', async (uploadedName, expectedName) => {
    const response = await uploadFile(PDF_CONTENT, uploadedName);

    expect(response.body.name).toBe(expectedName);
  });

  it.each([
    ['HTML', '<html><body>Receipt</body></html>'],
    ['GIF', 'GIF89a000000'],
    ['empty', ''],
  ])('returns 400 for %s content with an image extension', async (_description, content) => {
    const response = await uploadFile(Buffer.from(content), 'Receipt.png');

    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Choose a photo (JPEG or PNG) or a PDF.' },
    });
  });

  it('accepts a file of exactly 10 MB', async () => {
    const response = await uploadFile(Buffer.concat([PDF_CONTENT], MAX_BYTE_COUNT));

    expect(response.status).toBe(201);
  });

  it('returns 413 with the limit for a file over 10 MB', async () => {
    const response = await uploadFile(Buffer.concat([PDF_CONTENT], MAX_BYTE_COUNT + 1));

    expect(response).toMatchObject({ status: 413, body: { message: expect.stringContaining('10 MB') } });
  });

  it('returns 400 for a JSON body', async () => {
    const response = await team.staff.client.post('/files', { file: 'text' });

    expect(response.status).toBe(400);
  });

  it('returns 400 for a truncated multipart body', async () => {
    const response = await supertest(server.url)
      .post('/files')
      .auth(team.staff.tokens.accessToken, { type: 'bearer' })
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF');

    expect(response.status).toBe(400);
  });

  it('returns 429 when the member has 50 unattached files', async () => {
    await Promise.all(Array.from({ length: 50 }, () => createUploadedFile(team, team.staff)));

    const response = await uploadFile(PDF_CONTENT);

    expect(response).toMatchObject({ status: 429, body: { code: 'too_many_uploads' } });
  });
});

describe('GET /files/:id', () => {
  it('returns the uploaded bytes as an uncacheable attachment', async () => {
    const { body: file } = await uploadFile(JPEG_CONTENT, 'Receipt.jpg');

    const response = await team.staff.client.get(`/files/${file.id}`);

    expect(response.body).toEqual(JPEG_CONTENT);
    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'content-disposition': expect.stringMatching(/^attachment; filename="?Receipt\.jpg/),
      'cache-control': 'no-store',
    });
  });

  it("returns 403 for another member's unattached file", async () => {
    const file = await createUploadedFile(team, team.staff);

    const response = await team.owner.client.get(`/files/${file.id}`);

    expect(response.status).toBe(403);
  });

  it.each([
    ['receipt', 'expense.approve', 200],
    ['receipt', 'staff.view', 403],
    ['document', 'staff.view', 200],
    ['document', 'expense.approve', 403],
    ['fitNote', 'staff.view', 200],
    ['fitNote', 'leave.approve', 403],
  ])(
    'authorises the uploader of a %s who holds only %s with status %i',
    async (kind, permission, expectedStatus) => {
      const uploader = await createMember(team, { permissions: [permission] });
      const file = await createUploadedFile(team, uploader, { kind, membershipId: team.staff.id });

      const response = await uploader.client.get(`/files/${file.id}`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns a fit note to the member whom it is about', async () => {
    const file = await createUploadedFile(team, team.manager, {
      kind: 'fitNote',
      membershipId: team.staff.id,
    });

    const response = await team.staff.client.get(`/files/${file.id}`);

    expect(response.status).toBe(200);
  });
});

describe('deleteUnattachedFiles', () => {
  it('deletes only the unattached files that are over a day old', async () => {
    await createUploadedFile(team, team.staff, { name: 'Abandoned.pdf' });
    await createUploadedFile(team, team.staff, {
      name: 'Attached.pdf',
      kind: 'document',
      membershipId: team.staff.id,
    });
    server.setCurrentTime('2027-01-13T09:42:00Z');
    await createUploadedFile(team, team.staff, { name: 'Recent.pdf' });

    await deleteUnattachedFiles(server.context);

    const remainingFiles = await server.db.select().from(files).where(eq(files.uploaderId, team.staff.id));
    expect(remainingFiles.map(({ name }) => name).sort()).toEqual(['Attached.pdf', 'Recent.pdf']);
  });
});
