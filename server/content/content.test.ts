import { EDUCATION_TOPICS } from '../../src/rules';
import { educationSchema, quizSchema } from '../../src/rules/schemas';
import { describeEngines, useServer } from '../testing/suites';

const question = { text: 'Which?', options: ['This', 'That'], correctIndex: 1 };
const ITEMS = {
  quizzes: { title: 'Basics', questions: [question] },
  videos: {
    title: 'Right side',
    side: 'right',
    url: 'https://example.com/right.mp4',
    chapters: [{ startSeconds: 0, title: 'Look', caption: 'Face a mirror.' }],
  },
  education: {
    title: 'Basics',
    code: 'basics',
    url: 'https://example.com/basics',
    summary: '<b>Plain</b> text',
    topics: ['lump'],
  },
};

describeEngines((engine) => {
  const server = useServer(engine);
  let call;
  beforeAll(async () => ({ call } = await server.member()));

  test('a new server has quizzes, an article on every topic, sample rewards and no video', async () => {
    const [quizzes, articles] = [(await call('GET /quizzes')).body, (await call('GET /education')).body];
    expect(quizzes.map((quiz) => quizSchema.validateSync(quiz).questions.length)).toEqual([5, 5, 5]);
    for (const quiz of quizzes) expect(new Set(quiz.questions.map(({ correctIndex }) => correctIndex)).size).toBe(3);
    const topics = articles.flatMap((article) => educationSchema.validateSync(article).topics);
    expect(new Set(topics)).toEqual(new Set(EDUCATION_TOPICS));
    expect(articles[0].fetchedAt).toEqual(expect.any(String));
    expect((await call('GET /rewards')).body[0]).toMatchObject({ cost: 50, title: expect.stringContaining('Sample') });
    expect((await call('GET /videos')).body).toEqual([]);
  });

  test.each(Object.entries(ITEMS))('%s are published, changed and retired', async (kind, item) => {
    const { id } = (await server.admin(`POST /admin/${kind}`, item)).body;
    expect((await call(`GET /${kind}`)).body[0]).toMatchObject({ id, ...item });

    await server.admin(`PATCH /admin/${kind}/${id}`, { title: 'First' });
    await server.admin(`PUT /admin/${kind}/${id}`, { title: ' Renamed ' });
    expect((await call(`GET /${kind}`)).body[0]).toMatchObject({ id, ...item, title: 'Renamed' });
    expect((await server.admin(`PATCH /admin/${kind}/${id}`, { title: '' })).body.message).toBe('title is required.');

    expect((await server.admin(`DELETE /admin/${kind}/${id}`)).status).toBe(204);
    expect((await call(`GET /${kind}`)).body.map((listed) => listed.id)).not.toContain(id);
    expect((await server.admin(`GET /admin/${kind}/${id}`)).body.retired).toBe(true);
    expect((await server.admin(`PATCH /admin/${kind}/${id}`, { title: 'Back' })).status).toBe(409);
    expect((await server.admin(`DELETE /admin/${kind}/unknown`)).status).toBe(404);
  });

  test("a published quiz's words can change, and its answer key cannot", async () => {
    const { id } = (await server.admin('POST /admin/quizzes', ITEMS.quizzes)).body;
    const change = async (...questions) => (await server.admin(`PUT /admin/quizzes/${id}`, { questions })).status;
    expect(await change({ ...question, text: 'Which one?' })).toBe(200);
    expect(await change({ ...question, correctIndex: 0 })).toBe(409);
    expect(await change({ ...question, options: ['That', 'This'] })).toBe(409);
    expect(await change(question, question)).toBe(409);
  });

  test('two questions with the same answer key cannot change places, even if they are reworded', async () => {
    const [a, b] = [question, { text: 'Why?', options: ['So', 'Thus'], correctIndex: 1 }];
    const { id } = (await server.admin('POST /admin/quizzes', { title: 'Two', questions: [a, b] })).body;
    const change = async (...questions) => (await server.admin(`PATCH /admin/quizzes/${id}`, { questions })).status;
    expect(await change(b, a)).toBe(409);
    expect(await change({ ...b, text: 'How so?' }, { ...a, text: 'What?' })).toBe(409);
    expect(await change({ ...a, text: 'WHY?' }, { ...b, text: 'What?' })).toBe(409);
    expect(await change({ ...a, options: b.options }, b)).toBe(200);
  });

  test('two changes made together both stand', async () => {
    const { id } = (await server.admin('POST /admin/education', ITEMS.education)).body;
    const changes = [{ title: 'New title' }, { summary: 'New summary' }];
    await Promise.all(changes.map((change) => server.admin(`PATCH /admin/education/${id}`, change)));
    expect((await server.admin(`GET /admin/education/${id}`)).body).toMatchObject(Object.assign({}, ...changes));
  });

  test.each([
    [
      'quizzes',
      { questions: [{ ...question, options: ['This one', ' this  one'] }] },
      'questions[0].options must all differ.',
    ],
    ['education', { topics: ['lump', 'lump'] }, 'topics must all differ.'],
    [
      'videos',
      { chapters: [9, 0].map((startSeconds) => ({ ...ITEMS.videos.chapters[0], startSeconds })) },
      'chapters must each start after the one before.',
    ],
    [
      'quizzes',
      { questions: [{ ...question, correctIndex: 2 }] },
      'questions[0].correctIndex must be the index of an option, counted from 0.',
    ],
    ['quizzes', { questions: [] }, 'questions is too short: at least 1.'],
    ['videos', { url: 'javascript:alert(1)' }, 'url must be an http or https address.'],
    ['education', { url: 'file:///notes.txt' }, 'url must be an http or https address.'],
    ['rewards', { title: 'Tea', cost: -5, stock: 1 }, 'cost must be at least 1.'],
    ['rewards', { title: 'Tea', cost: '1,000', stock: 1 }, 'cost must be of type number.'],
    ['rewards', { title: 'T\0ea', cost: 5, stock: 1 }, 'title holds a character that is not allowed.'],
  ])('a bad item of %s is refused with its cause: %j', async (kind, fields, message) => {
    const { status, body } = await server.admin(`POST /admin/${kind}`, { ...ITEMS[kind], ...fields });
    expect([status, body.message]).toEqual([400, message]);
  });
});
