/** Statuses and methods in people's own words. A whole phrase must match, so a "not" is never lost. */
import type { CloseReason, Method, Status } from '../rows';
import { looksLikeEmail, looksLikeLink, wordsOf } from './cells';

export type Standing = Status | CloseReason | 'unsent';

const STANDINGS: Record<Standing, string> = {
  pending: `pending, pending response, sent, submitted, waiting, awaiting, awaiting reply,
    awaiting response, waiting for reply, waiting for response, waiting to hear, open, out,
    in progress, in review, under review, received, delivered, opened, listened, played, seen,
    followed up, chased, no reply yet, no response yet, no answer yet, nothing yet, query sent,
    pitched, emailed, pendiente, enviado, enviada, enviados, enviadas, esperando, en espera,
    esperando respuesta, en revision, en curso, recibido, recibida, escuchado, escuchada, ⏳`,
  interested: `interested, interest, very interested, in talks, talking, negotiating, shortlisted,
    shortlist, longlisted, on hold, hold, held, wants more, wants changes, liked, likes it,
    full request, partial request, revise and resubmit, r r, rewrite request, interesado,
    interesada, interesados, interesadas, interes, les interesa, le interesa, negociando,
    en conversaciones, preseleccionado, preseleccionada`,
  accepted: `accepted, accept, acceptance, signed, approved, released, published, contract,
    contract signed, deal, licensed, placed, sold, aceptado, aceptada, aceptados, firmado, firmada,
    fichado, fichada, aprobado, aprobada, publicado, publicada`,
  rejected: `rejected, reject, rejection, declined, decline, denied, refused, passed, pass, no, nope,
    no thanks, not interested, uninterested, no interest, not accepted, not for us, not for them,
    not a fit, not a good fit, not selected, turned down, unsuccessful, form rejection,
    personal rejection, tiered rejection, rejection form, rejection personal, form r, rechazado,
    rechazada, rechazados, rechazo, descartado, descartada, denegado, denegada, no interesado,
    no interesada, no interesados, no interesa, no les interesa, no le interesa, no aceptado,
    no aceptada, ❌`,
  no_response: `no response, no reply, no answer, ghosted, ignored, silence, unanswered, expired,
    never responded, never replied, never heard back, closed no response, cnr, assumed rejection,
    sin respuesta, sin contestar, no contesta, no contestaron, no responde, no respondieron,
    ignorado, ignorada, silencio, 👻`,
  withdrawn: `withdrawn, withdrew, withdraw, withdrawal, pulled, retracted, cancelled, canceled,
    retirado, retirada, cancelado, cancelada`,
  replaced: `replaced, superseded, sustituido, sustituida, reemplazado, reemplazada`,
  unsent: `unsent, not sent, not sent yet, not yet sent, not submitted, not started, to send, to do,
    todo, to submit, draft, planned, wishlist, ready to send, sin enviar, no enviado, no enviada,
    por enviar, pendiente de enviar, pendiente de envio, borrador`,
};

const METHODS: Record<Method, string> = {
  email: `email, e mail, mail, emailed, gmail, correo, correo electronico, mail directo`,
  web_form: `web form, webform, form, website, web, site, online, online form, demo form,
    contact form, submission form, google form, typeform, website form, formulario, formulario web,
    pagina web`,
  demo_platform: `demo drop platform, demo platform, demo drop, demodrop, platform, portal,
    labelradar, label radar, submithub, groover, trackstack, labelworx, label worx, demobox,
    label engine, droptrack, musosoup, submittable, duosuma, moksha, querymanager, plataforma,
    plataforma de demos`,
  social_dm: `social dm, dm, dms, direct message, social, social media, instagram, insta, ig,
    facebook, fb, messenger, twitter, x, tiktok, discord, whatsapp, telegram, soundcloud, linkedin,
    mensaje directo, mensaje privado, md, redes, redes sociales`,
  in_person: `in person, person, face to face, irl, by hand, usb, gig, met, en persona, en mano,
    presencial`,
  other: `other, post, postal, phone, friend, otro, otra, otros, correo postal, telefono`,
};

/** Turns lists of phrases, separated by commas, into a table of what each phrase means. */
export const meaningsOf = <Meaning extends string>(lists: Partial<Record<Meaning, string>>) =>
  new Map(
    (Object.entries(lists) as [Meaning, string][]).flatMap(([meaning, list]) =>
      list.split(/,\s+/).map((words) => [words, meaning] as const),
    ),
  );

const standings = meaningsOf(STANDINGS);
const methods = meaningsOf(METHODS);

/** `saysMore` marks a text with more in it than its meaning, which the note then keeps. */
export interface Meant<Meaning> {
  meaning: Meaning;
  saysMore?: boolean;
}

export function standingIn(text: string): Meant<Standing> | null {
  if (text.includes('?')) return null;
  const whole = standings.get(wordsOf(text) || text);
  if (whole) return { meaning: whole };

  // "Rejected - too dark" is clear, and "Interested, then passed" is not.
  const [head = '', ...tail] = text.split(/ [-–—] |[,;:(\n]/);
  const meaning = standings.get(wordsOf(head));
  const rest = ` ${wordsOf(tail.join(' '))} `;
  const isContradicted = [...standings].some(
    ([words, other]) => other !== meaning && other !== 'pending' && rest.includes(` ${words} `),
  );
  return meaning && !isContradicted && !/ (?:but|pero|then|luego) /.test(rest)
    ? { meaning, saysMore: true }
    : null;
}

export function methodIn(text: string): Meant<Method> | null {
  const words = wordsOf(text).replace(/^(?:by|via|through|on|por) /, '');
  const meaning = methods.get(words) ?? methods.get(words.replace(/ (?:dm|message|com)$/, ''));
  if (meaning) return { meaning };
  if (looksLikeEmail(text)) return { meaning: 'email', saysMore: true };
  return looksLikeLink(text) ? { meaning: 'web_form', saysMore: true } : null;
}
