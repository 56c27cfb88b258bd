import { preview } from './testing/preview';

const DOUBTFUL = `Track,Label,Date,Status,BPM
Rust,Kiln,05/06/2026,hmm,99.5
Rust,Kiln Records,07/06/2026,HMM,99.5
Rust,Öde,spring,Sent,
Fern,,08/06/2026,Sent,
Fern,Quarry,,To send,`;

test('each doubt is asked once, and its rows wait', async () => {
  const { questions, waiting, lines, tracks, labels, remarks } = await preview(DOUBTFUL);
  expect(questions.map(({ kind, field, rows }) => [field ?? kind, rows])).toEqual([
    ['status', [2, 3]],
    ['dateOrder', [2, 3, 5]],
    ['lookalike', [3]],
    ['sentDate', [4]],
    ['label', [5]],
  ]);
  expect({ waiting, lines, tracks, labels }).toEqual({
    waiting: 4,
    lines: [],
    tracks: 1,
    labels: 1,
  });
  expect(remarks.map(({ values }) => values)).toEqual([{ from: 99.5, to: 100 }]);
});

async function answered(text, ...given) {
  const { questions } = await preview(text);
  return preview(text, {
    answers: Object.fromEntries(questions.map(({ id }, at) => [id, given[at]])),
  });
}

test('answers mend or skip the rows, and one that will not do is asked again', async () => {
  const given = [{ value: 'interested' }, { value: 'monthFirst' }, { value: 'Kiln' }];
  const review = await answered(DOUBTFUL, ...given, { value: '2030-01-01' }, 'skip');
  expect(review.lines).toEqual([
    'Rust | v1 | Kiln | 2026-05-06 | interested',
    'Rust | v1 | Kiln | 2026-07-06 | interested',
  ]);
  expect([review.waiting, review.skipped]).toEqual([1, 1]);
  expect(review.questions[3].problem.key).toMatch(/future/);
});

test('dates that prove both orders leave the others to be asked', async () => {
  const { lines, questions } = await preview(
    'Track,Label,Sent\nA,K,13/1/26\nB,K,1/14/26\nC,K,1/2/26',
  );
  expect([lines.length, questions.map(({ rows }) => rows)]).toEqual([2, [[4]]]);
});

test('what has no field of its own is kept in the note', async () => {
  const text = `Track,Label,Sent,Status,Demo link,Replied,Mood,Notes
Rust,Kiln,2026-05-01,Passed: too slow,on my laptop,2026-04-01,sunny,first try`;
  const [pitch] = (await answered(text, 'note', 'note')).pitches;
  expect(pitch).toMatchObject({ status: 'rejected', respondedAt: null });
  expect(pitch.note.split('\n')).toEqual([
    'first try',
    'Mood: sunny',
    'Status: Passed: too slow',
    'Demo link: on my laptop',
    'Replied: 2026-04-01',
  ]);
});

test('a row with an unquoted separator is not read shifted', async () => {
  const { lines, questions } = await preview('Sent,Track,Label\n2026-05-01,Hello, Again,Kiln');
  expect([lines, questions.map(({ kind }) => kind)]).toEqual([[], ['surplus']]);
});

test('with no version column, links number the versions in the order that they were sent', async () => {
  const { lines, created } = await preview(`Track,Label,Sent,Link
Rust,C,2026-05-03,example.org/new
Rust,B,2026-05-02,https://example.org/old?utm_source=x
Rust,A,2026-05-01,https://example.org/old`);
  expect(lines.map((line) => line.split(' | ')[1])).toEqual(['v2', 'v1', 'v1']);
  expect(created('versions')).toHaveLength(2);
});

test('old Pending rows close only when asked, with no reply date', async () => {
  const text =
    'Track,Label,Sent,Follow up\nA,K,2026-10-07,\nB,K,2026-10-08,\nC,K,2026-01-01,2027-02-01';
  const outcomes = ({ pitches }) =>
    pitches.map(({ status, respondedAt }) => `${status} ${respondedAt}`);
  expect(outcomes(await preview(text))).toEqual(Array(3).fill('pending null'));
  expect(outcomes(await preview(text, { closeOld: true }))).toEqual([
    'no_response null',
    'pending null',
    'pending null',
  ]);
});

test('a list of labels gathers each one’s contacts', async () => {
  const { created, questions } = await preview(
    'Name,Email,Link,City\nKiln,a@kiln.example,kiln.example/demos,Leeds\nKILN,b@kiln.example,,Leeds',
  );
  expect([questions, created('tracks')]).toEqual([[], []]);
  expect(created('labels')).toMatchObject([
    {
      name: 'Kiln',
      submissionUrl: 'https://kiln.example/demos',
      contactNote: 'a@kiln.example\nCity: Leeds\nb@kiln.example',
    },
  ]);
});

test('a list of tracks needs no label, whatever dates it has', async () => {
  const { created, questions } = await preview(
    'Title,Tempo,Key,Date,Status\nRust,124 bpm,F#m,2026-01-05,Mastered',
  );
  expect(questions).toEqual([]);
  expect(created('tracks')).toMatchObject([
    { title: 'Rust', bpm: 124, musicalKey: 'F#m', notes: 'Date: 2026-01-05\nStatus: Mastered' },
  ]);
});

test('a tracker of one track asks for its title once', async () => {
  const { lines } = await answered('Label,Date sent\nKiln,2026-05-01\nÖde,2026-05-02', {
    value: 'Rust',
  });
  expect(lines).toEqual([
    'Rust | v1 | Kiln | 2026-05-01 | pending',
    'Rust | v1 | Öde | 2026-05-02 | pending',
  ]);
});

test('a title that is written once stands for the rows under it, if the user says so', async () => {
  const text =
    'Track,Label,Sent\nRust,A,2026-05-01\n,B,2026-05-01\nFern,A,2026-05-01\n,B,2026-05-01';
  expect((await preview(text)).waiting).toBe(2);
  const { pitches } = await answered(text, { value: 'Rust' });
  expect(pitches.map(({ title }) => title)).toEqual(['Rust', 'Rust', 'Fern', 'Fern']);
  expect((await answered(text, 'keep')).questions.map(({ rows }) => rows)).toEqual([
    [3, 5],
    [3],
    [5],
  ]);
});

test('a status can be a ticked or dated column of its own', async () => {
  const { pitches, questions } = await preview(`Track,Label,Sent,Signed?,Rejected
A,K,2026-05-01,x,
B,K,2026-05-01,no,21/5/26
C,K,2026-05-01,FALSE,
D,K,2026-05-01,yes,22/5/26`);
  expect(pitches.map(({ status, respondedAt }) => `${status} ${respondedAt}`)).toEqual([
    'accepted null',
    'rejected 2026-05-21',
    'pending null',
  ]);
  expect(questions.map(({ text }) => text)).toEqual(['Signed, Rejected']);
});

test('a reply with no status is asked about, and not taken for Pending', async () => {
  const text =
    'Track,Label,Sent,Feedback,Replied\nA,K,2026-05-01,Send stems,\nB,K,2026-05-01,,2026-05-09';
  expect((await preview(text)).waiting).toBe(2);
  expect(
    (await answered(text, { value: 'interested' }, { value: 'rejected' })).pitches,
  ).toMatchObject([
    { status: 'interested', lastReply: 'Send stems' },
    { status: 'rejected', respondedAt: '2026-05-09' },
  ]);
});

test('pasted cells keep their quotation marks, and two titles in a cell are asked about', async () => {
  const { pitches, questions } = await preview(
    'Track\tLabel\tSent\tNote\n"Rust" dub\tK\t2026-05-01\t"a\n""b"" c"\n"A\nB"\tK\t2026-05-01\t',
  );
  expect(pitches).toMatchObject([{ title: '"Rust" dub', note: 'a\n"b" c' }]);
  expect(questions.map(({ rows }) => rows)).toEqual([[3]]);
});
