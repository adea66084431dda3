import { buildServer } from '../app';
import { releasedServerScript } from '../../testing/released';
import { scratchDatabase } from '../testing/databases';
import { describeEngines } from '../testing/suites';
import { STARTER_ARTICLES } from './starterArticles';

describeEngines((engine) => {
  test('a server seeded by the first release gains the new articles once, and a retired one stays retired', async () => {
    const database = await scratchDatabase(engine);
    await database.run(releasedServerScript(engine));
    const offeredAfterStart = async () => {
      await (await buildServer(database.options)).close();
      const rows = await database.query("select id from content where kind = 'education' and retired_at is null");
      return rows.map(({ id }) => id).sort();
    };
    const all = STARTER_ARTICLES.map(({ code }) => `starter-${code}`).sort();

    expect(await offeredAfterStart()).toEqual(all);
    await database.run("update content set retired_at = published_at where id = 'starter-breast-clinic'");
    expect(await offeredAfterStart()).toEqual(all.filter((id) => id !== 'starter-breast-clinic'));
    await database.drop();
  });
});
