/** What a column can hold, and the headings that people give each. */
import { phrase } from '../phrase';
import { wordsOf } from './cells';
import { meaningsOf } from './vocabulary';

export const FIELD_NAMES = {
  track: phrase('Track'),
  version: phrase('Version'),
  link: phrase('Demo link'),
  label: phrase('Label'),
  method: phrase('Method'),
  sentDate: phrase('Sent date'),
  followUpDate: phrase('Follow-up date'),
  status: phrase('Status'),
  replyDate: phrase('Reply date'),
  lastReply: phrase('Last reply'),
  note: phrase('Note'),
  genre: phrase('Genre'),
  bpm: phrase('BPM'),
  key: phrase('Key'),
  contact: phrase('Contact'),
  demoPage: phrase('Demo page'),
  sentLink: phrase('Link as sent'),
  playlist: phrase('Playlist link'),
  closeReason: phrase('Closed as'),
  exclusiveUntil: phrase('Exclusive until'),
  postponed: phrase('Times postponed'),
};

export type SheetField = keyof typeof FIELD_NAMES;

export const DATE_FIELDS: SheetField[] = [
  'sentDate',
  'followUpDate',
  'replyDate',
  'exclusiveUntil',
];

/** These mean one thing. In a longer heading the first of them that it holds decides. */
const CLEAR = meaningsOf<SheetField>({
  sentLink: 'link as sent, enlace tal como se envio',
  playlist: 'playlist link, playlist, one link for all, enlace de la lista, un enlace para todo',
  closeReason: 'closed as, close reason, cerrado como',
  exclusiveUntil: 'exclusive until, exclusivity until, exclusivo hasta, en exclusiva hasta',
  postponed: 'times postponed, veces aplazado',
  followUpDate: `follow up date, followup date, next follow up, follow up on, follow up by,
    chase date, fecha de seguimiento, fecha seguimiento`,
  replyDate: `reply date, date of reply, date replied, replied on, response date, date of response,
    date responded, result date, decision date, answer date, date heard back, date returned,
    fecha de respuesta, fecha respuesta`,
  sentDate: `sent date, date sent, sent on, sent at, send date, date submitted, submitted on,
    submission date, date of submission, pitch date, date pitched, query date, fecha de envio,
    fecha envio, enviado el`,
  lastReply: 'last reply, feedback, what they said, ultima respuesta',
  demoPage: `demo page, submission page, submission link, submission url, submission form,
    demo form, label website, label url, label link, website, guidelines, pagina de demos,
    enlace para enviar demos, pagina web, sitio web`,
  contact: `contact, contacts, contact note, contact name, contact email, email address, a r,
    editor, contacto, nota de contacto`,
  method: `method, submission method, sent via, sent by, via, how, how sent, channel, medio, metodo,
    canal, como`,
  status: 'status, state, outcome, estado, situacion',
  note: `note, notes, comment, comments, remarks, nota, notas, comentario, comentarios,
    observaciones`,
  link: `demo link, demo url, track link, track url, private link, soundcloud link, dropbox link,
    enlace de la demo`,
  version: 'version, versions, version label, ver, revision, mix, mezcla',
  genre: 'genre, genres, style, genero, estilo',
  bpm: 'bpm, tempo',
  key: 'key, musical key, tonalidad, tono, clave',
  label: `label, labels, label name, record label, record labels, sent to, submitted to,
    pitched to, imprint, market, publisher, publication, magazine, journal, agency, recipient,
    company, sello, sellos, discografica, disquera, enviado a, destinatario, editorial`,
  track: `track, tracks, track name, track title, song, songs, song title, song name, title, tune,
    story, piece, poem, manuscript, work, tema, temas, cancion, canciones, titulo, pista, obra`,
});

const REPLY: SheetField[] = ['replyDate', 'status', 'lastReply'];

/** These mean the first field that their values fit. */
const VAGUE: [string, SheetField[]][] = [
  [
    'date, when, day, sent, submitted, pitched, fecha, enviado, enviada, envio, cuando',
    ['sentDate'],
  ],
  ['follow up, followup, chase, remind, reminder, due, seguimiento, recordar', ['followUpDate']],
  ['response, reply, answer, result, decision, verdict, respuesta, resultado', REPLY],
  ['replied, responded, heard back, respondido, respondio', ['replyDate']],
  ['link, links, url, listen, soundcloud, dropbox, enlace, liga', ['link', 'demoPage']],
  ['demo, demos, maqueta, project, proyecto', ['link', 'demoPage', 'track']],
  ['email, e mail, mail, correo, correo electronico, instagram, phone, telefono', ['contact']],
  ['platform, type, plataforma, tipo', ['method']],
  ['web, site, page, form, formulario', ['demoPage']],
  ['to, who, where, venue, agent, para', ['label']],
];

const vague = new Map(
  VAGUE.flatMap(([list, fields]) => list.split(', ').map((words) => [words, fields] as const)),
);

/** What a heading may mean. "Name" is told from the other columns. */
export function readHeading(heading: string) {
  const words = wordsOf(
    heading
      .slice(0, 80)
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/\(.*\)/, ''),
  );
  const squeezed = wordsOf(heading.slice(0, 80));
  const clear = CLEAR.get(words) ?? CLEAR.get(squeezed);
  const possible = vague.get(words) ?? vague.get(squeezed) ?? [];
  const isName = words === 'name' || words === 'nombre';
  return { words, clear, possible, isName, isKnown: !!clear || possible.length > 0 || isName };
}

/** For a heading such as "Current status" or "Nombre del sello". */
export const fieldWithin = (words: string): SheetField | undefined =>
  [...CLEAR].find(([part]) => ` ${words} `.includes(` ${part} `))?.[1];
