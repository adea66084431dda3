-- A database of format 1, as SQLite holds it. It never changes: every later program must open it.
CREATE TABLE migrations (format integer primary key);
CREATE TABLE members (
  id text primary key, email text not null unique, password_hash text not null,
  username text not null, username_key text not null unique, profile text not null,
  created_at text not null, seq integer not null, streak text not null);
CREATE TABLE sessions (token_hash text primary key, member_id text not null references members (id) on delete cascade, expires_at text not null);
CREATE INDEX sessions_member on sessions (member_id);
CREATE TABLE challenges (
  id text primary key, purpose text not null, email text not null, password_hash text,
  code_hash text, tries integer not null, sent_at text not null);
CREATE INDEX challenges_email on challenges (email);
CREATE TABLE challenge_tokens (
  token_hash text primary key, challenge_id text not null references challenges (id) on delete cascade);
CREATE INDEX challenge_tokens_challenge on challenge_tokens (challenge_id);
CREATE TABLE throttles (
  address_hash text not null, action text not null, count integer not null, ends_at text not null,
  primary key (address_hash, action));
CREATE TABLE avatars (member_id text not null references members (id) on delete cascade primary key, version text not null, jpeg blob not null);
CREATE TABLE journal (
  member_id text not null references members (id) on delete cascade, seq integer not null, stamp integer not null, kind text not null, key text not null,
  body text, amount integer, revisions text,
  primary key (member_id, seq), unique (member_id, kind, key));
CREATE TABLE content (
  id text primary key, kind text not null, body text not null, published_at text not null, retired_at text);
CREATE TABLE rewards (
  id text primary key, title text not null, description text not null, cost integer not null,
  stock integer not null check (stock >= 0), limit_per_month integer, how_to_collect text not null,
  retired_at text);
CREATE TABLE redemptions (
  id text primary key, member_id text not null references members (id) on delete cascade, idempotency_key text not null,
  reward_id text not null references rewards (id), title text not null, cost integer not null,
  how_to_collect text not null, claim_code text not null unique, status text not null,
  created_at text not null, unique (member_id, idempotency_key));
INSERT INTO migrations VALUES (1);
INSERT INTO members VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 'sample@example.com', '$argon2id$v=19$m=19456,t=2,p=1$ZlFI6QWzpxtmcbPZPgGyhg$VtHs/uOQSDm+JGaccUPx6uEjW3ljnJwPJWot9o1qDv8', 'Sample', 'sample', '{"birthYear":1988,"periodStatus":"periods","pauseReason":null,"periodStatusSince":null,"cycleLength":28,"periodLength":5,"lastPeriodStart":null,"familyHistory":null,"priorBreastCondition":null,"rightSideState":"natural","leftSideState":"natural","reminderDay":1,"reminderTime":"09:00"}', '2026-03-08T12:00:00.098Z', 9, '{"months":["2026-03"],"ahead":[],"paidRefIds":[]}');
INSERT INTO sessions VALUES ('o18UwyUYjCuMnVkqXCmMUpVtlp0UUaI_vRa-4RVHEe0', 'f1f12641-e07d-4dee-be34-0065ef65d4de', '2027-04-12T12:00:00.099Z');
INSERT INTO throttles VALUES ('2W9Mv8DZnLT4Iiw8u2k5Bj9ilQd-PX1EvfJReHlkGIc', 'mailsPerHour', 1, '2026-03-08T13:00:00.074Z');
INSERT INTO throttles VALUES ('2W9Mv8DZnLT4Iiw8u2k5Bj9ilQd-PX1EvfJReHlkGIc', 'mailsPerDay', 1, '2026-03-09T12:00:00.078Z');
INSERT INTO avatars VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', '1OICFQlrY5ltRSAP', x'ffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080001000103012200021101031101ffc4001500010100000000000000000000000000000008ffc40014100100000000000000000000000000000000ffc40014010100000000000000000000000000000000ffc40014110100000000000000000000000000000000ffda000c03010002110311003f008c8007ffd9');
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 1, 606353172, 'pointEntries', 'questionnaire:profile:about', '{"id":"d2dd10da-678b-4540-b10e-ab3609e07c97","amount":10,"source":"questionnaire","refId":"profile:about","createdAt":"2026-03-08T12:00:00.106Z"}', 10, null);
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 2, 1761039735, 'checks', '10000000-0000-4000-8000-000000000001', '{"id":"10000000-0000-4000-8000-000000000001","status":"completed","startedAt":"2026-03-08T12:00:00.000Z","completedAt":"2026-03-08T12:00:00.000Z","localDate":"2026-03-08","cycleDay":null,"phase":null,"cycleEstimated":false,"cycleProfile":{"cycleLength":28,"periodLength":5,"lastPeriodStart":"2027-03-01","periodStatus":"periods"},"isBaseline":true,"baseline":null,"recommendation":"see_clinician","reasons":[{"code":"new_lump","side":"right"},{"code":"lesions","side":"right"}],"advisories":[],"findings":[{"side":"right","tenderness":0,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":true,"hotOrFever":false,"lesionsReported":1,"state":"natural"},{"side":"left","tenderness":0,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":0,"state":"natural"}],"lesions":[{"id":"00000000-0000-4000-8000-000000000002","side":"right","x":0.55,"y":0.48,"sizeMm":null,"firstNoticed":"2026-03-08"}],"goneLesionIds":[]}', null, null);
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 3, 1761039735, 'pointEntries', 'exam:10000000-0000-4000-8000-000000000001', '{"id":"d907e601-e006-4e2a-90c3-a8506e35e6e2","amount":50,"source":"exam","refId":"10000000-0000-4000-8000-000000000001","createdAt":"2026-03-08T12:00:00.000Z"}', 50, null);
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 4, 1761039735, 'cycleLogs', 'replaced/4', null, null, null);
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 5, 1761039735, 'quizAttempts', '00000000-0000-4000-8000-000000000005', '{"id":"00000000-0000-4000-8000-000000000005","quizId":"f80b3a6a-d121-4c69-a0db-2aed1fcf6d5f","answers":[1],"score":1,"completedAt":"2026-03-08T12:00:00.000Z"}', null, null);
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 6, 1761039735, 'quizzesTaken', 'f80b3a6a-d121-4c69-a0db-2aed1fcf6d5f', null, null, null);
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 7, 1761039735, 'pointEntries', 'quiz:f80b3a6a-d121-4c69-a0db-2aed1fcf6d5f', '{"id":"07ba8791-d8b2-49fd-9687-42ece5bc4a36","amount":5,"source":"quiz","refId":"f80b3a6a-d121-4c69-a0db-2aed1fcf6d5f","title":"Basics","createdAt":"2026-03-08T12:00:00.000Z"}', 5, null);
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 8, 55867290, 'cycleLogs', '2026-03-08', '{"id":"00000000-0000-4000-8000-000000000004","date":"2026-03-08","flow":"none","symptoms":[],"note":"Edited","revision":"00000000-0000-4000-8000-000000000006"}', null, '["00000000-0000-4000-8000-000000000003","00000000-0000-4000-8000-000000000006"]');
INSERT INTO journal VALUES ('f1f12641-e07d-4dee-be34-0065ef65d4de', 9, 1432595553, 'pointEntries', 'redemption:f5922efe-6f94-4eee-a52b-86bee1bfc6e7', '{"id":"d2db5d66-d23b-4df8-81e2-c0ab246f3bd6","amount":-50,"source":"redemption","refId":"f5922efe-6f94-4eee-a52b-86bee1bfc6e7","title":"Sample: bookmark","createdAt":"2026-03-08T12:00:00.257Z"}', -50, null);
INSERT INTO content VALUES ('f80b3a6a-d121-4c69-a0db-2aed1fcf6d5f', 'quizzes', '{"title":"Basics","questions":[{"text":"Which?","options":["This","That"],"correctIndex":1}]}', '2026-03-08T12:00:00.102Z', null);
INSERT INTO rewards VALUES ('sample-bookmark', 'Sample: bookmark', 'A sample that shows how redeeming works. It stands for no real item.', 50, 99, null, 'There is nothing to collect for a sample. A real reward says here where to show your claim code.', null);
INSERT INTO redemptions VALUES ('f5922efe-6f94-4eee-a52b-86bee1bfc6e7', 'f1f12641-e07d-4dee-be34-0065ef65d4de', '1609bd1a-0a8e-4ce3-a330-ce4bb5bc49c3', 'sample-bookmark', 'Sample: bookmark', 50, 'There is nothing to collect for a sample. A real reward says here where to show your claim code.', 'YHNPW-WJS7W', 'requested', '2026-03-08T12:00:00.257Z');
