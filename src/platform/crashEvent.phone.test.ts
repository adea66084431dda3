import { safeEvent } from './crashEvent';

const WEB_BUNDLE = `index-${'0f'.repeat(16)}.js`;

test.each([
  ['/data/app/index.android.bundle', ['app:///index.android.bundle']],
  ['/var/containers/App.app/main.jsbundle', ['app:///main.jsbundle']],
  [`https://example.com/_expo/static/js/web/${WEB_BUNDLE}`, [`app:///${WEB_BUNDLE}`]],
  ['https://example.com/report/her-check', []],
  ['index-a-ridge-under-the-left-arm.js', []],
])('a frame in %s leaves the phone as %j', (filename, sent) => {
  const event = safeEvent({ type: undefined, exception: { values: [{ stacktrace: { frames: [{ filename }] } }] } });

  expect(event.exception.values[0].stacktrace.frames.map((frame) => frame.filename)).toEqual(sent);
});
