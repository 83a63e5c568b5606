import {omit} from 'es-toolkit';
import {nanoid} from 'nanoid/non-secure';
import {z} from 'zod';
import {deviceStore} from '../../services/data/deviceStore';

/** Only has to differ from her own other ids, since the server joins it to her uid. */
export const newClientId = () => nanoid(14);

export const clientIdOf = (id: string, uid: string) => id.slice(uid.length + 1);

const useDrafts = deviceStore(
  'drafts',
  z.object({texts: z.record(z.string(), z.string()).catch({})}),
);

export const readDraft = (place: string) =>
  useDrafts.getState().texts[place] ?? '';

export const setDraft = (place: string, text: string) =>
  useDrafts.setState(({texts}) => ({
    texts: text ? {...texts, [place]: text} : omit(texts, [place]),
  }));

export const appendToDraft = (place: string, text: string) =>
  setDraft(place, `${readDraft(place)} ${text}`.trim());

/** Unsent text, kept through leaving, signing in and relaunching. */
export const useDraft = (place: string) => useDrafts(() => readDraft(place));
