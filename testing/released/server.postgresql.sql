CREATE TABLE public.avatars (
    member_id text NOT NULL,
    version text NOT NULL,
    jpeg bytea NOT NULL
);
CREATE TABLE public.challenge_tokens (
    token_hash text NOT NULL,
    challenge_id text NOT NULL
);
CREATE TABLE public.challenges (
    id text NOT NULL,
    purpose text NOT NULL,
    email text NOT NULL,
    password_hash text,
    code_hash text,
    tries integer NOT NULL,
    sent_at text NOT NULL
);
CREATE TABLE public.content (
    id text NOT NULL,
    kind text NOT NULL,
    body text NOT NULL,
    published_at text NOT NULL,
    retired_at text
);
CREATE TABLE public.journal (
    member_id text NOT NULL,
    seq integer NOT NULL,
    stamp integer NOT NULL,
    kind text NOT NULL,
    key text NOT NULL,
    body text,
    amount integer,
    revisions text
);
CREATE TABLE public.members (
    id text NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    username text NOT NULL,
    username_key text NOT NULL,
    profile text NOT NULL,
    created_at text NOT NULL,
    seq integer NOT NULL,
    streak text NOT NULL
);
CREATE TABLE public.migrations (
    format integer NOT NULL
);
CREATE TABLE public.redemptions (
    id text NOT NULL,
    member_id text NOT NULL,
    idempotency_key text NOT NULL,
    reward_id text NOT NULL,
    title text NOT NULL,
    cost integer NOT NULL,
    how_to_collect text NOT NULL,
    claim_code text NOT NULL,
    status text NOT NULL,
    created_at text NOT NULL
);
CREATE TABLE public.rewards (
    id text NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    cost integer NOT NULL,
    stock integer NOT NULL,
    limit_per_month integer,
    how_to_collect text NOT NULL,
    retired_at text,
    CONSTRAINT rewards_stock_check CHECK ((stock >= 0))
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    member_id text NOT NULL,
    expires_at text NOT NULL
);
CREATE TABLE public.throttles (
    address_hash text NOT NULL,
    action text NOT NULL,
    count integer NOT NULL,
    ends_at text NOT NULL
);
INSERT INTO public.avatars VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 'i8dgkHULduFNu3q1', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080030003003012200021101031101ffc400160001010100000000000000000000000000000601ffc40022100100010304020301000000000000000001000203040506114161a131429181ffc40017010003010000000000000000000000000005060708ffc40023110001030108030000000000000000000001001113a10305061516213191324181ffda000c03010002110311003f00aa8880a940a795ea5689003952c01f60b2250e9fb5332fdb2bc9bb4638f49cb1a86d5ccb16dbb8d728c80fa070ff0022deaeb9e78270ff005bb66aa31a7ef186588b57ae68a7e212a1469e13a88c80821c20e436c563f128762e2517f50b99370e4c7043cbdfa64f3f128762e5d16350b98d71e0c8007c9d7b62de2e9f27b783c9a8e1e8e8c61f8731b29787afaab2b8888998f7756f50fbeb128b1a8dbc9b670640b51e4efd927a50efacba2fea36ec5b7931c45f2f5e893d34e6129f27b09fc9a8fb51443104398da45c3d7dd5d6c0d42255c277111908043141c16dc2a0d3f75e658b651936a8c80ed787f6350dd7997edb6f1ad518e3f71e5fd93d116f48dcf3cf007fadd3b5118d4178c31485abdf355ab52b52f2b1111900003041c97dcaffd9');
INSERT INTO public.content VALUES ('starter-checking', 'quizzes', '{"title":"How to check","questions":[{"text":"Which part of your hand do you feel with?","options":["The tips of your fingers","The flat pads of your three middle fingers","Your palm"],"correctIndex":1,"explanation":"Move the flat pads of your three middle fingers in slow, overlapping circles, each the size of a coin."},{"text":"How much of your chest does a check cover?","options":["Around the nipple","The round part of the breast","Collarbone to bra line, and breastbone to armpit"],"correctIndex":2,"explanation":"Cover all of that area, and feel the armpit itself too."},{"text":"How hard do you press on each spot?","options":["Lightly, then a little harder, then firmly","Only lightly","As hard as you can"],"correctIndex":0,"explanation":"Light pressure reaches just under the skin, medium goes deeper, and firm reaches the tissue by the ribs."},{"text":"If you have periods, when is a check usually most comfortable?","options":["Just before a period","On the first day of a period","A few days after bleeding ends"],"correctIndex":2,"explanation":"Breasts are least tender then. Without periods, pick a date that you will remember and keep to it."},{"text":"What is a self-check for?","options":["Replacing a mammogram","Learning what is usual for you, so that you notice a change","Ruling out cancer"],"correctIndex":1,"explanation":"It helps you notice and describe a change. It replaces neither a mammogram nor a clinician’s examination."}]}', '2026-09-07T07:59:59.999Z', NULL);
INSERT INTO public.content VALUES ('starter-changes', 'quizzes', '{"title":"Changes worth a call","questions":[{"text":"You find a new lump. It is soft and a little sore. What next?","options":["Book an appointment now","Wait for next month’s check","Nothing, since it is soft"],"correctIndex":0,"explanation":"Most lumps are not cancer, but the feel of one rules nothing out. Have any new lump looked at."},{"text":"Part of one breast is hot and swollen, and you have no fever. When do you contact a clinician?","options":["Only if a fever starts","After your next period","Today"],"correctIndex":2,"explanation":"An area that is hot, swollen or changed in colour needs urgent advice, with or without a fever."},{"text":"You notice dimpled skin soon after a mammogram that found nothing. What next?","options":["Wait for the next mammogram","Book an appointment now","Check again in six months"],"correctIndex":1,"explanation":"A recent mammogram is no reason to ignore a change."},{"text":"About how many women with breast cancer first came with something other than a lump?","options":["1 in 6","1 in 100","1 in 1,000"],"correctIndex":0,"explanation":"In a study of 2,316 women it was about 1 in 6. Changes to the nipple, skin or shape matter too."},{"text":"How do you check your nipples?","options":["Squeeze each one firmly","Look, without squeezing","Leave them out"],"correctIndex":1,"explanation":"Look for a new inward turn, a rash or fluid. Squeezing can draw fluid from a healthy breast and keep it coming."}]}', '2026-09-07T07:59:59.998Z', NULL);
INSERT INTO public.content VALUES ('starter-cycle', 'quizzes', '{"title":"Your cycle and your breasts","questions":[{"text":"Which day is day 1 of a cycle?","options":["The day after bleeding ends","The day of ovulation","The first day of bleeding"],"correctIndex":2,"explanation":"A cycle starts on the first day of bleeding and ends the day before the next period."},{"text":"Which of these best describes pain that follows the cycle?","options":["A dull ache in both breasts that fades with a period","Burning in one spot all month","Pain that grows week after week"],"correctIndex":0,"explanation":"It can build for up to two weeks before a period. See a clinician about pain that stays in one spot or gets worse."},{"text":"Can a calendar tell you the day that you ovulate?","options":["Yes, it is always day 14","No, it can only estimate","Yes, if your periods are regular"],"correctIndex":1,"explanation":"The timing is hard to predict even in regular cycles. Never use this calendar to prevent or plan a pregnancy."},{"text":"Which of these is a sign of a heavy period?","options":["Bleeding for four days","A headache on the first day","Needing a new pad or tampon every hour or two"],"correctIndex":2,"explanation":"So is bleeding for more than 7 days. See a clinician if heavy periods affect your life or have gone on a while."},{"text":"After menopause you notice a trace of bleeding, just once. What next?","options":["Book an appointment","Wait to see if it happens again","Nothing, since it was only a trace"],"correctIndex":0,"explanation":"Any bleeding after menopause needs a check. The cause is usually not serious, but it can be cancer."}]}', '2026-09-07T07:59:59.997Z', NULL);
INSERT INTO public.content VALUES ('starter-know-your-usual', 'education', '{"code":"know-your-usual","title":"Get to know what is usual for you","url":"https://www.nhs.uk/tests-and-treatments/how-to-check-your-breasts-or-chest/","topics":["everyone"],"summary":"Looking and feeling about once a month teaches you what is usual for you, so that a change stands out. Cover each breast from the collarbone to the bra line, and the armpit too. A self-check does not diagnose anything, and it replaces neither a mammogram nor a clinician’s examination."}', '2026-09-07T07:59:59.996Z', NULL);
INSERT INTO public.content VALUES ('starter-changes-to-report', 'education', '{"code":"changes-to-report","title":"Changes to tell a clinician about","url":"https://www.cdc.gov/breast-cancer/symptoms/index.html","topics":["everyone"],"summary":"Book an appointment for a new lump, thickening or swelling, a change in size or shape, dimpled or flaky skin, a nipple that newly turns in, fluid other than milk, or pain that persists. Do not wait for your next check or mammogram. If an area is hot, swollen or changed in colour, contact a clinician today."}', '2026-09-07T07:59:59.995Z', NULL);
INSERT INTO public.content VALUES ('starter-lumps', 'education', '{"code":"lumps","title":"If you find a lump","url":"https://www.nhs.uk/symptoms/breast-lump/","topics":["lump"],"summary":"Most lumps are not cancer, but you cannot tell by feel: a cancer can be soft, round or painful. Book an appointment as soon as you can. Be ready to say where the lump is, when you first noticed it and whether its size has changed."}', '2026-09-07T07:59:59.994Z', NULL);
INSERT INTO public.content VALUES ('starter-breast-pain', 'education', '{"code":"breast-pain","title":"Breast pain and your cycle","url":"https://www.nhs.uk/symptoms/breast-pain/","topics":["breast_pain","periods"],"summary":"Pain that follows the cycle is usually a dull ache in both breasts. It builds for up to two weeks before a period and then fades. Pain alone seldom means cancer. See a clinician if it is severe, stays in one spot, gets worse or is there every day for more than about two weeks. With a high fever, or an area that is hot, swollen or changed in colour, get advice today."}', '2026-09-07T07:59:59.993Z', NULL);
INSERT INTO public.content VALUES ('starter-nipple-discharge', 'education', '{"code":"nipple-discharge","title":"Fluid from a nipple","url":"https://www.bedfordshirehospitals.nhs.uk/ms/breast-unit/breast-problems/nipple-discharge","topics":["discharge"],"summary":"Book an appointment for any fluid other than milk, with or without blood. Do not squeeze to look for it: many healthy breasts give a little that way, and squeezing keeps it coming. A clinician will ask whether it appears by itself, comes from one side and holds any blood."}', '2026-09-07T07:59:59.992Z', NULL);
INSERT INTO public.content VALUES ('starter-skin-changes', 'education', '{"code":"skin-changes","title":"Changes to skin and shape","url":"https://www.cancer.org/cancer/types/breast-cancer/screening-tests-and-early-detection/breast-cancer-signs-and-symptoms.html","topics":["skin_change"],"summary":"Skin that is dimpled, puckered, flaky or thickened needs an appointment even when there is no lump. So does a sore, or a new change in shape. Redness can be hard to see on brown or black skin, so notice heat and swelling too. For those, or a change in colour, contact a clinician today."}', '2026-09-07T07:59:59.991Z', NULL);
INSERT INTO public.content VALUES ('starter-cycle-basics', 'education', '{"code":"cycle-basics","title":"Counting your cycle","url":"https://111.wales.nhs.uk/Encyclopaedia/p/article/periods,irregular/","topics":["periods"],"summary":"Day 1 is the first day of bleeding. Adult cycles usually last 21 to 35 days, with up to 7 days of bleeding. See a clinician if yours fall outside that, or if your pattern changes. Phases worked out from dates are estimates, so do not use them to prevent or plan a pregnancy."}', '2026-09-07T07:59:59.990Z', NULL);
INSERT INTO public.content VALUES ('starter-heavy-periods', 'education', '{"code":"heavy-periods","title":"When a period is heavy","url":"https://www.nhs.uk/conditions/heavy-periods/","topics":["heavy_flow"],"summary":"Signs include needing a new pad or tampon every hour or two, bleeding for more than 7 days, and clots larger than about 2.5 cm. See a clinician if heavy periods affect your life or have gone on a while, or if you bleed between periods. Call your emergency number if you need a fresh pad or tampon every hour for over two hours and also have chest pain, breathlessness or dizziness."}', '2026-09-07T07:59:59.989Z', NULL);
INSERT INTO public.content VALUES ('starter-missed-periods', 'education', '{"code":"missed-periods","title":"Missed periods","url":"https://www.nhs.uk/symptoms/missed-or-late-periods/","topics":["missed_periods"],"summary":"Common reasons include pregnancy, stress, a change in weight, the pill, breastfeeding and the years before menopause. Book an appointment if you have missed three in a row."}', '2026-09-07T07:59:59.988Z', NULL);
INSERT INTO public.content VALUES ('starter-pregnancy', 'education', '{"code":"pregnancy","title":"Checking while pregnant","url":"https://www.nhs.uk/symptoms/breast-lump/","topics":["pregnancy"],"summary":"Keep checking, on the same date each month. Pregnancy can make breasts painful, and it makes a cancer harder to spot early. Have any lump or other change looked at rather than waiting until after the birth."}', '2026-09-07T07:59:59.987Z', NULL);
INSERT INTO public.content VALUES ('starter-breastfeeding', 'education', '{"code":"breastfeeding","title":"Checking while breastfeeding","url":"https://www.nhs.uk/conditions/mastitis/","topics":["breastfeeding"],"summary":"Check once the breast has been emptied. Milk does not count as discharge, but have any lump or change looked at. Mastitis usually comes on quickly in one breast: contact a clinician today if an area is hot, swollen or changed in colour, or if you have breast pain with a fever."}', '2026-09-07T07:59:59.986Z', NULL);
INSERT INTO public.content VALUES ('starter-hormonal-contraception', 'education', '{"code":"hormonal-contraception","title":"Hormonal contraception","url":"https://doi.org/10.1371/journal.pmed.1004188","topics":["contraception"],"summary":"Hormonal contraception can cause breast pain. Current or recent use is also linked to a rise of about 20 to 30% in the chance of breast cancer. For the pill, that is about 8 extra cases in 100,000 women over 15 years when used at 16 to 20, and about 265 at 35 to 39. This has to be weighed against the benefits, so talk with a clinician before you change anything."}', '2026-09-07T07:59:59.985Z', NULL);
INSERT INTO public.content VALUES ('starter-after-menopause', 'education', '{"code":"after-menopause","title":"After menopause","url":"https://www.nhs.uk/symptoms/post-menopausal-bleeding/","topics":["menopause"],"summary":"Breasts usually feel softer and less lumpy once periods stop. Pick a date that you will remember and check on it each month. Any vaginal bleeding after menopause needs an appointment, even a trace or pink or brown discharge, and even once. The cause is usually not serious, but it can be cancer."}', '2026-09-07T07:59:59.984Z', NULL);
INSERT INTO public.content VALUES ('starter-after-surgery', 'education', '{"code":"after-surgery","title":"Checking after surgery or with implants","url":"https://fda.gov/medical-devices/breast-implants/breast-implant-associated-anaplastic-large-cell-lymphoma-bia-alcl","topics":["surgery"],"summary":"Keep checking both sides, with the whole scar, the armpits and above the collarbone. Report new bumps on the chest wall, thickening at the scar or redness away from it. With an implant, ask your surgeon to show you which part it is, and report lasting swelling or pain around it, even years later."}', '2026-09-07T07:59:59.983Z', NULL);
INSERT INTO public.content VALUES ('starter-family-history', 'education', '{"code":"family-history","title":"Breast cancer in the family","url":"https://www.cdc.gov/breast-cancer/risk-factors/index.html","topics":["family_history"],"summary":"A mother, sister or daughter with breast cancer raises your own chance, more so if she was young. Your father’s side counts too, as do ovarian cancer and breast cancer in a close male relative. Ask a clinician about a screening plan of your own. Most women with breast cancer have no such close relative, so changes matter for everyone."}', '2026-09-07T07:59:59.982Z', NULL);
INSERT INTO public.content VALUES ('starter-earlier-condition', 'education', '{"code":"earlier-condition","title":"After an earlier breast condition","url":"https://www.cdc.gov/breast-cancer/risk-factors/index.html","topics":["prior_condition"],"summary":"Having had breast cancer raises the chance of another, and so do certain benign conditions. Much depends on what a biopsy showed, so ask your clinician what your own result means and what follow-up suits you."}', '2026-09-07T07:59:59.981Z', NULL);
INSERT INTO public.content VALUES ('starter-mammograms', 'education', '{"code":"mammograms","title":"When mammograms are offered","url":"https://www.uspreventiveservicestaskforce.org/uspstf/recommendation/breast-cancer-screening","topics":["screening_age"],"summary":"Advice for women at average risk differs by country. In the US, the Preventive Services Task Force advises one every two years from 40 to 74, and the American Cancer Society one a year from 45 to 54, with the choice to start at 40, and then one every year or two. In England, the NHS first invites women between 50 and 53, then every three years until 71. If you notice a change, do not wait for an invitation."}', '2026-09-07T07:59:59.980Z', NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 1, 1798738712, 'pointEntries', 'questionnaire:profile:about', '{"id":"1cc6faf9-bd4a-4b77-8bf5-b477c3f5288d","amount":10,"source":"questionnaire","refId":"profile:about","createdAt":"2026-09-08T08:03:00.000Z"}', 10, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 2, 1798738712, 'pointEntries', 'questionnaire:profile:cycle', '{"id":"3adb4a6f-8646-4bd6-8c9a-3994e46d3c4b","amount":10,"source":"questionnaire","refId":"profile:cycle","createdAt":"2026-09-08T08:03:00.000Z"}', 10, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 3, 1798738712, 'pointEntries', 'questionnaire:profile:history', '{"id":"5e5ed297-e582-43ef-8231-7a18e245f8b7","amount":10,"source":"questionnaire","refId":"profile:history","createdAt":"2026-09-08T08:03:00.000Z"}', 10, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 4, 13671466, 'checks', 'cef5e149-5af0-4cc6-8f0a-9fe7e9a798fc', '{"id":"cef5e149-5af0-4cc6-8f0a-9fe7e9a798fc","status":"completed","startedAt":"2026-09-08T08:01:00.000Z","completedAt":"2026-09-08T08:02:00.000Z","localDate":"2026-09-08","cycleDay":8,"phase":"follicular","cycleEstimated":false,"cycleProfile":{"cycleLength":28,"periodLength":5,"lastPeriodStart":"2026-09-01","periodStatus":"periods"},"isBaseline":true,"baseline":null,"recommendation":"routine","reasons":[],"advisories":[],"findings":[{"side":"right","tenderness":1,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":0,"state":"natural"},{"side":"left","tenderness":1,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":0,"state":"natural"}],"lesions":[],"goneLesionIds":[]}', NULL, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 5, 13671466, 'pointEntries', 'exam:cef5e149-5af0-4cc6-8f0a-9fe7e9a798fc', '{"id":"2f849085-d434-4b86-8ee7-060789521eef","amount":50,"source":"exam","refId":"cef5e149-5af0-4cc6-8f0a-9fe7e9a798fc","createdAt":"2026-09-08T08:02:00.000Z"}', 50, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 6, 643992282, 'checks', 'edb6d164-ff3b-4965-8dc9-d7447fd717fd', '{"id":"edb6d164-ff3b-4965-8dc9-d7447fd717fd","status":"completed","startedAt":"2026-10-08T08:01:00.000Z","completedAt":"2026-10-08T08:02:00.000Z","localDate":"2026-10-08","cycleDay":10,"phase":"follicular","cycleEstimated":false,"cycleProfile":{"cycleLength":28,"periodLength":5,"lastPeriodStart":"2026-09-01","periodStatus":"periods"},"isBaseline":false,"baseline":{"id":"cef5e149-5af0-4cc6-8f0a-9fe7e9a798fc","localDate":"2026-09-08","cycleDay":8,"phase":"follicular","findings":[{"side":"right","tenderness":1,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":0,"state":"natural"},{"side":"left","tenderness":1,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":0,"state":"natural"}]},"recommendation":"see_clinician","reasons":[{"code":"new_lump","side":"right"},{"code":"lesions","side":"right"},{"code":"new_lump","side":"left"},{"code":"lesions","side":"left"}],"advisories":[{"code":"texture_note","side":"right"}],"findings":[{"side":"right","tenderness":0,"swelling":0,"pain":0,"textureNote":"Firm, “like a pea”","discharge":false,"skinChange":false,"newLump":true,"hotOrFever":false,"lesionsReported":2,"state":"natural"},{"side":"left","tenderness":0,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":true,"hotOrFever":false,"lesionsReported":2,"state":"natural"}],"lesions":[{"id":"b5a8c7d4-8817-421a-8c74-bd57b7e3d500","side":"right","x":0.42875644347017855,"y":0.55,"sizeMm":12,"firstNoticed":"2026-10-08"},{"id":"dbc68c41-d61e-42b4-864b-d7e15cd347c7","side":"right","x":0.22,"y":0.33,"sizeMm":8,"firstNoticed":"2026-10-08"},{"id":"6482b0f5-54a7-4144-84fd-9e9b01a49adb","side":"left","x":0.45,"y":0.165,"sizeMm":null,"firstNoticed":"2026-10-08"},{"id":"a4e60e01-077f-46b2-852b-f5c3da1f5220","side":"left","x":0.45,"y":0.62,"sizeMm":5,"firstNoticed":"2026-10-08"}],"goneLesionIds":[]}', NULL, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 7, 643992282, 'pointEntries', 'exam:edb6d164-ff3b-4965-8dc9-d7447fd717fd', '{"id":"c3f604c9-201f-44a2-850d-31986b08addd","amount":50,"source":"exam","refId":"edb6d164-ff3b-4965-8dc9-d7447fd717fd","createdAt":"2026-10-08T08:02:00.000Z"}', 50, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 8, 643992282, 'cycleLogs', '2026-09-29', '{"id":"75e62e62-8b06-4c37-82c1-c88a02616744","date":"2026-09-29","flow":"medium","symptoms":["cramps"],"note":"","revision":"8a19e311-ea26-400b-801d-cdaaa2588761"}', NULL, '["8a19e311-ea26-400b-801d-cdaaa2588761"]');
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 9, 643992282, 'cycleLogs', '2026-09-30', '{"id":"a8e55689-2465-43f2-8d4b-4dadaf4b4cac","date":"2026-09-30","flow":"heavy","symptoms":[],"note":"","revision":"84120d82-d442-4f0a-8647-051505a1d339"}', NULL, '["84120d82-d442-4f0a-8647-051505a1d339"]');
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 10, 643992282, 'cycleLogs', '2026-10-01', '{"id":"3d4eece3-b845-4656-8279-1691f749c58f","date":"2026-10-01","flow":"light","symptoms":[],"note":"","revision":"a583f0f1-25a2-4c7b-8425-11bec29fb1e4"}', NULL, '["a583f0f1-25a2-4c7b-8425-11bec29fb1e4"]');
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 12, 643992282, 'quizAttempts', '3b8b40c6-556d-4822-8abd-3d89fc00fefd', '{"id":"3b8b40c6-556d-4822-8abd-3d89fc00fefd","quizId":"starter-checking","answers":[1,2,0,2,1],"score":5,"completedAt":"2026-09-08T08:04:00.000Z"}', NULL, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 13, 643992282, 'quizzesTaken', 'starter-checking', NULL, NULL, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 14, 643992282, 'pointEntries', 'quiz:starter-checking', '{"id":"234dc006-6073-45b9-81cc-bcbfbf9561e5","amount":25,"source":"quiz","refId":"starter-checking","title":"How to check","createdAt":"2026-09-08T08:04:00.000Z"}', 25, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 11, 643992282, 'cycleLogs', 'replaced/11', NULL, NULL, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 15, 999567980, 'cycleLogs', '2026-10-05', '{"id":"5bae8e36-ab5f-4769-86ad-79030dfd4a61","date":"2026-10-05","flow":"none","symptoms":[],"note":"","deleted":true,"revision":"13b3144b-8b65-4c14-8714-0399ce8dd14d"}', NULL, '["8e8c3a1f-c527-443b-829c-69cda2e30c71","13b3144b-8b65-4c14-8714-0399ce8dd14d"]');
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 16, 999567980, 'clinicianContacts', '5e3e6c49-c457-4041-8b74-472ca29a21b8', '{"id":"5e3e6c49-c457-4041-8b74-472ca29a21b8","date":"2026-10-09","flagKeys":["edb6d164-ff3b-4965-8dc9-d7447fd717fd:new_lump:right","edb6d164-ff3b-4965-8dc9-d7447fd717fd:lesions:right:2","edb6d164-ff3b-4965-8dc9-d7447fd717fd:new_lump:left","edb6d164-ff3b-4965-8dc9-d7447fd717fd:lesions:left:2"],"createdAt":"2026-10-09T08:01:00.000Z"}', NULL, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 17, 1947046358, 'checks', '63bc2b6b-c822-4b8d-8869-f8245f32c9da', '{"id":"63bc2b6b-c822-4b8d-8869-f8245f32c9da","status":"completed","startedAt":"2026-11-08T08:01:00.000Z","completedAt":"2026-11-08T08:02:00.000Z","localDate":"2026-11-08","cycleDay":13,"phase":"ovulatory","cycleEstimated":false,"cycleProfile":{"cycleLength":28,"periodLength":5,"lastPeriodStart":"2026-09-01","periodStatus":"periods"},"isBaseline":false,"baseline":{"id":"cef5e149-5af0-4cc6-8f0a-9fe7e9a798fc","localDate":"2026-09-08","cycleDay":8,"phase":"follicular","findings":[{"side":"right","tenderness":1,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":0,"state":"natural"},{"side":"left","tenderness":1,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":0,"state":"natural"}]},"recommendation":"see_clinician","reasons":[{"code":"lesions","side":"right"},{"code":"discharge","side":"left"},{"code":"lesions","side":"left"}],"advisories":[],"findings":[{"side":"right","tenderness":0,"swelling":0,"pain":0,"textureNote":"","discharge":false,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":2,"state":"natural"},{"side":"left","tenderness":0,"swelling":0,"pain":0,"textureNote":"","discharge":true,"skinChange":false,"newLump":false,"hotOrFever":false,"lesionsReported":1,"state":"natural"}],"lesions":[{"id":"e40b2af0-5a4a-48d9-8a57-e0828a6574ec","side":"right","x":0.42875644347017855,"y":0.55,"sizeMm":18,"firstNoticed":"2026-10-08","continues":"b5a8c7d4-8817-421a-8c74-bd57b7e3d500","outcome":"changed"},{"id":"f41bea9f-aa20-4658-80fe-f43aafa8b064","side":"right","x":0.22,"y":0.33,"sizeMm":8,"firstNoticed":"2026-10-08","continues":"dbc68c41-d61e-42b4-864b-d7e15cd347c7","outcome":"same"},{"id":"7a67d0fa-eb27-4cd1-8a74-2c9830ae0284","side":"left","x":0.45,"y":0.165,"sizeMm":null,"firstNoticed":"2026-10-08","continues":"6482b0f5-54a7-4144-84fd-9e9b01a49adb","outcome":"same"}],"goneLesionIds":["a4e60e01-077f-46b2-852b-f5c3da1f5220"]}', NULL, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 18, 1947046358, 'pointEntries', 'exam:63bc2b6b-c822-4b8d-8869-f8245f32c9da', '{"id":"b874f6a4-7ba8-4537-814f-825e20fb8282","amount":50,"source":"exam","refId":"63bc2b6b-c822-4b8d-8869-f8245f32c9da","createdAt":"2026-11-08T08:02:00.000Z"}', 50, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 19, 1947046358, 'pointEntries', 'streak:streak:2026-11', '{"id":"dd9e13f3-56f2-49d8-855d-e7993458c0c2","amount":30,"source":"streak","refId":"streak:2026-11","createdAt":"2026-11-08T08:04:00.000Z"}', 30, NULL);
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 20, 1947046358, 'cycleLogs', '2026-10-27', '{"id":"def51202-8de0-455b-84eb-193de0916192","date":"2026-10-27","flow":"medium","symptoms":["cramps"],"note":"","revision":"eeb89ce0-0b07-40d5-8480-354dbedd3e83"}', NULL, '["eeb89ce0-0b07-40d5-8480-354dbedd3e83"]');
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 21, 1947046358, 'cycleLogs', '2026-10-28', '{"id":"d35c1983-8d9f-4881-8292-7a7023cb708f","date":"2026-10-28","flow":"heavy","symptoms":[],"note":"","revision":"70af44ad-6498-49a7-8237-b77a4cea6fbb"}', NULL, '["70af44ad-6498-49a7-8237-b77a4cea6fbb"]');
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 22, 1947046358, 'cycleLogs', '2026-10-29', '{"id":"f76b1526-d41a-4b7b-852a-c2301e17b796","date":"2026-10-29","flow":"light","symptoms":[],"note":"","revision":"8a627e72-ec00-419b-842f-ba9a391a211f"}', NULL, '["8a627e72-ec00-419b-842f-ba9a391a211f"]');
INSERT INTO public.journal VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 23, 1896848650, 'pointEntries', 'redemption:66eb0795-2a3b-4f0e-8996-399181c5782b', '{"id":"4a643f35-41e4-4457-8b56-8010f7481dfa","amount":-50,"source":"redemption","refId":"66eb0795-2a3b-4f0e-8996-399181c5782b","title":"Sample: bookmark","createdAt":"2026-11-08T08:05:00.000Z"}', -50, NULL);
INSERT INTO public.members VALUES ('7d8074f0-e5c6-41cb-8267-c357e49f284c', 'released@example.com', '$argon2id$v=19$m=19456,t=2,p=1$u3XBsB1/QOyIUcijjEfCZA$WcWem2M9gkrf8BwjfD6zCqTuJeeNRdkUrRKPrP47kEU', 'ana_check', 'ana_check', '{"birthYear":1984,"periodStatus":"periods","pauseReason":null,"periodStatusSince":null,"cycleLength":28,"periodLength":5,"lastPeriodStart":"2026-09-01","familyHistory":true,"priorBreastCondition":false,"rightSideState":"natural","leftSideState":"natural","reminderDay":8,"reminderTime":"09:00"}', '2026-09-07T08:00:00.000Z', 23, '{"months":["2026-09","2026-10","2026-11"],"ahead":[],"paidRefIds":["streak:2026-11"]}');
INSERT INTO public.migrations VALUES (1);
INSERT INTO public.redemptions VALUES ('66eb0795-2a3b-4f0e-8996-399181c5782b', '7d8074f0-e5c6-41cb-8267-c357e49f284c', '69bf5ced-3b14-45ba-8d85-6f8bc5ef0503', 'sample-bookmark', 'Sample: bookmark', 50, 'There is nothing to collect for a sample. A real reward says here where to show your claim code.', 'GU7WQ-YVKQY', 'requested', '2026-11-08T08:05:00.000Z');
INSERT INTO public.rewards VALUES ('sample-notebook', 'Sample: pocket notebook', 'A sample that shows how redeeming works. It stands for no real item.', 150, 25, 1, 'There is nothing to collect for a sample. A real reward says here where to show your claim code.', NULL);
INSERT INTO public.rewards VALUES ('sample-tote', 'Sample: cotton tote bag', 'A sample that shows how redeeming works. It stands for no real item.', 400, 10, 1, 'There is nothing to collect for a sample. A real reward says here where to show your claim code.', NULL);
INSERT INTO public.rewards VALUES ('sample-bookmark', 'Sample: bookmark', 'A sample that shows how redeeming works. It stands for no real item.', 50, 99, NULL, 'There is nothing to collect for a sample. A real reward says here where to show your claim code.', NULL);
INSERT INTO public.sessions VALUES ('JkI6OYawpVhDLKX3p0GJ_Z1PDn_d1JEJnMEdT2qn-yo', '7d8074f0-e5c6-41cb-8267-c357e49f284c', '2027-12-13T08:04:00.000Z');
ALTER TABLE ONLY public.avatars
    ADD CONSTRAINT avatars_pkey PRIMARY KEY (member_id);
ALTER TABLE ONLY public.challenge_tokens
    ADD CONSTRAINT challenge_tokens_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.challenges
    ADD CONSTRAINT challenges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.content
    ADD CONSTRAINT content_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.journal
    ADD CONSTRAINT journal_member_id_kind_key_key UNIQUE (member_id, kind, key);
ALTER TABLE ONLY public.journal
    ADD CONSTRAINT journal_pkey PRIMARY KEY (member_id, seq);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_email_key UNIQUE (email);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_username_key_key UNIQUE (username_key);
ALTER TABLE ONLY public.migrations
    ADD CONSTRAINT migrations_pkey PRIMARY KEY (format);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_claim_code_key UNIQUE (claim_code);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_member_id_idempotency_key_key UNIQUE (member_id, idempotency_key);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rewards
    ADD CONSTRAINT rewards_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.throttles
    ADD CONSTRAINT throttles_pkey PRIMARY KEY (address_hash, action);
CREATE INDEX challenge_tokens_challenge ON public.challenge_tokens USING btree (challenge_id);
CREATE INDEX challenges_email ON public.challenges USING btree (email);
CREATE INDEX sessions_member ON public.sessions USING btree (member_id);
ALTER TABLE ONLY public.avatars
    ADD CONSTRAINT avatars_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.challenge_tokens
    ADD CONSTRAINT challenge_tokens_challenge_id_fkey FOREIGN KEY (challenge_id) REFERENCES public.challenges(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.journal
    ADD CONSTRAINT journal_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_reward_id_fkey FOREIGN KEY (reward_id) REFERENCES public.rewards(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_member_id_fkey FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
