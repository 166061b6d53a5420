import { randomUUID } from 'node:crypto';

import { vi } from 'vitest';

import { buildDesign, buildDocument, buildPhotoLayer } from '../../apps/api/test/fixtures';
import { createNetworkError } from './phone';

// Each edit appends a letter of its own to the title or name that its phone shows. A title thus
// lists the edits that a version contains.
const EDIT_LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

const EMPTY_KIT = { phone: null, email: null, website: null, address: null, tagline: null };

const KINDS = {
  design: {
    getStore: (account) => account.drafts.getState(),
    getValue: (record) => record.design,
    titleField: 'title',
    async createValue(account, hasImage) {
      const [brandKit] = listValues(account, 'brandKit').slice(-1);
      const mediaId = hasImage && (await account.imageFiles.importMedia('photo'));
      const layersJson = buildDocument(mediaId ? [buildPhotoLayer(mediaId)] : []);
      return buildDesign({ title: '', brandKitId: brandKit?.id ?? null, layersJson });
    },
    saveValue: (account, design) => account.drafts.getState().saveDraft(design),
  },
  brandKit: {
    getStore: (account) => account.brandKits.getState(),
    getValue: (record) => record.brandKit,
    titleField: 'name',
    async createValue(account, hasImage) {
      const logoPath = hasImage ? `/media/${await account.imageFiles.importMedia('logo')}` : null;
      return { ...EMPTY_KIT, id: randomUUID(), name: '', logoPath, primaryColor: '#8E0F35' };
    },
    saveValue: (account, brandKit) => account.brandKits.getState().saveBrandKit(brandKit),
  },
};

export function getTitle(value) {
  return value.title ?? value.name;
}

/** Ordered by title, because ids are random and a seed must select the same records again. */
export function listValues(account, kind) {
  return Object.values(KINDS[kind].getStore(account).records)
    .filter((record) => record.pendingChange !== 'delete')
    .map(KINDS[kind].getValue)
    .sort((left, right) => getTitle(left).localeCompare(getTitle(right)));
}

function selectValue(account, { kind, index }) {
  const values = listValues(account, kind);
  return values[index % values.length];
}

/** Plays steps on two phones, and keeps the history that the properties are checked against. */
export function createScenario(phones, clockOffsetsMs) {
  const history = {
    letters: [],
    deletedIds: new Set(),
    /** The titles that were on screen when the user deleted them. */
    deletedTitles: [],
    /** The last title that the server stored for each id. */
    serverTitles: new Map(),
    exports: [],
  };
  /** The copy that each phone's open editor holds. */
  const editors = [null, null];

  function closeEditor(phoneIndex) {
    editors[phoneIndex]?.endEditing();
    editors[phoneIndex] = null;
  }

  async function saveEdit(phoneIndex, kind, value) {
    const { titleField, saveValue } = KINDS[kind];
    const letter = EDIT_LETTERS[history.letters.length];
    history.letters.push(letter);
    const edited = { ...value, [titleField]: value[titleField] + letter };
    // The timestamp is taken synchronously, so the server in this process keeps the true time.
    const phoneTime = Date.now() + clockOffsetsMs[phoneIndex];
    const clock = vi.spyOn(Date, 'now').mockReturnValue(phoneTime);
    const saving = saveValue(phones[phoneIndex].account, edited);
    clock.mockRestore();
    await saving;
    return edited;
  }

  async function sendRecording(config, sendRequest) {
    const response = await sendRequest();
    const stored = config.method === 'put' && JSON.parse(response.data);
    if (stored && getTitle(stored)) {
      history.serverTitles.set(stored.id, getTitle(stored));
    }
    return response;
  }

  async function sendWithFault({ phoneIndex, fault }, sendRequest) {
    if (fault.type === 'dropRequest') {
      throw createNetworkError();
    }
    if (fault.type === 'otherPhoneSyncsFirst') {
      await phones[1 - phoneIndex].account.sync.syncNow();
    }
    const response = await sendRequest();
    if (fault.step) {
      await playStep({ ...fault.step, phoneIndex });
    }
    if (fault.type === 'dropResponse') {
      throw createNetworkError();
    }
    return response;
  }

  const stepPlayers = {
    async create({ phoneIndex, kind, hasImage }) {
      const value = await KINDS[kind].createValue(phones[phoneIndex].account, hasImage);
      await saveEdit(phoneIndex, kind, value);
    },
    openEditor(step) {
      const { account } = phones[step.phoneIndex];
      const value = selectValue(account, step);
      closeEditor(step.phoneIndex);
      if (value) {
        const endEditing = KINDS[step.kind].getStore(account).beginEditing(value.id);
        editors[step.phoneIndex] = { kind: step.kind, value, endEditing };
      }
    },
    async edit(step) {
      const editor = editors[step.phoneIndex];
      const value = selectValue(phones[step.phoneIndex].account, step);
      if (editor) {
        editor.value = await saveEdit(step.phoneIndex, editor.kind, editor.value);
      } else if (value) {
        await saveEdit(step.phoneIndex, step.kind, value);
      }
    },
    async delete(step) {
      const { account } = phones[step.phoneIndex];
      const value = selectValue(account, step);
      closeEditor(step.phoneIndex);
      if (value) {
        history.deletedIds.add(value.id);
        history.deletedTitles.push(getTitle(value));
        await KINDS[step.kind].getStore(account).deleteRecord(value.id);
      }
    },
    async export({ phoneIndex, index }) {
      const { account } = phones[phoneIndex];
      const design = selectValue(account, { kind: 'design', index });
      if (design) {
        const image = { uri: 'capture', width: 1, height: 1, format: 'png' };
        const poster = { design, image, quality: 'standard' };
        history.exports.push(await account.exports.getState().saveExport(poster));
      }
    },
    async relaunch({ phoneIndex }) {
      closeEditor(phoneIndex);
      await phones[phoneIndex].relaunch();
    },
    async sync(step) {
      const phone = phones[step.phoneIndex];
      let matchCount = 0;
      phone.interceptRequest = (config, sendRequest) => {
        const send = () => sendRecording(config, sendRequest);
        const isMatch = step.fault?.methods.includes(config.method);
        return isMatch && matchCount++ === step.fault.requestIndex
          ? sendWithFault(step, send)
          : send();
      };
      await phone.account.sync.syncNow();
      phone.interceptRequest = sendRecording;
    },
  };

  async function playStep(step) {
    await stepPlayers[step.type](step);
  }

  phones.forEach((phone) => (phone.interceptRequest = sendRecording));
  return { history, playStep };
}
