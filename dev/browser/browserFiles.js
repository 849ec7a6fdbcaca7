import { pickFile, PDF_TYPE } from '../../src/services/filePickers';

export const browserFiles = {
  pickFile,

  async createUploadPart({ uri, name, type }) {
    const response = await fetch(uri);
    return new File([await response.blob()], name, { type });
  },

  async openPdf({ bytes }) {
    window.open(URL.createObjectURL(new Blob([bytes], { type: PDF_TYPE })));
  },

  deletePickedFile() {},
  deleteDownloads() {},
};
