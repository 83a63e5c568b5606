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

const setDraft = (place: string, text: string) =>
  useDrafts.setState(({texts}) => ({
    texts: text ? {...texts, [place]: text} : omit(texts, [place]),
  }));

export const appendToDraft = (place: string, text: string) =>
  setDraft(place, `${useDrafts.getState().texts[place] ?? ''} ${text}`.trim());

/** Unsent text, kept through leaving, signing in and relaunching. */
export function useDraft(place: string) {
  const text = useDrafts(drafts => drafts.texts[place] ?? '');
  return [text, (typed: string) => setDraft(place, typed)] as const;
}
