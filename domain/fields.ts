import {z} from 'zod';
import {MAX_CHARACTERS} from './limits';
import {characterCount, tidyLine, tidyText, withCommas} from './text';

export const idField = z
  .string()
  .regex(/^(?!__)[\w-]{1,200}$/, 'That no longer exists.');

export const pickedId = (message: string) =>
  z.string(message).min(1, message).pipe(idField);

/** Made on the device, so that a retry names the same document. */
export const clientIdField = z.string().regex(/^[\w-]{8,40}$/);

function textField(most: number, tidy: (typed: string) => string) {
  const tooLong = `Keep it to ${withCommas(most)} characters.`;
  return (
    z
      .string()
      // Refuses a flood before any work is spent on tidying it.
      .max(most * 8, {error: tooLong, abort: true})
      .overwrite(tidy)
      .refine(text => characterCount(text) <= most, tooLong)
  );
}

export const paragraphField = (most: number) => textField(most, tidyText);

export const lineField = (most: number, whenBlank: string) =>
  textField(most, tidyLine).min(1, whenBlank);

const OTHER_SCHEME = /^(?!https?:)[a-z][a-z+-]*:(?!\d)/i;

/** Reads " Shop.Example.com " as https://shop.example.com/. */
export const linkField = z
  .string()
  .trim()
  .min(1, {error: 'Add a link.', abort: true})
  .max(MAX_CHARACTERS.link, 'That link is too long.')
  .refine(
    typed => !OTHER_SCHEME.test(typed),
    'Only web links work here, such as shop.example.com.',
  )
  .transform(typed => `https://${typed.replace(/^(https?:)?\/*/i, '')}`)
  .pipe(
    z.url({
      hostname: /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/,
      error: 'That does not look like a web address. Try shop.example.com.',
    }),
  )
  .transform(address => new URL(address))
  .refine(
    url => !url.username && !url.password,
    'Use a web address, without a name or @ before the site.',
  )
  .transform(url => url.href);

export const optionalLinkField = z
  .string()
  .trim()
  .nullable()
  .transform(typed => typed || null)
  .pipe(linkField.nullable());

export const imageUrlField = z.string().max(MAX_CHARACTERS.link);

export const domainOf = (link: string) =>
  new URL(link).hostname.replace(/^www\./, '');
