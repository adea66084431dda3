import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createInstance } from 'i18next';
import sharp from 'sharp';
import { CHAPTERS } from '../../src/components/guide/chapters';
import { guide } from '../../src/i18n/en/guide';
import { type Side, SIDES } from '../../src/rules/types';
import { SCENES } from './scenes';
import { FONT, frameSvg } from './shot';
import { FRAME } from './svg';

const FRAMES_PER_SECOND = 20;
const STILL_PIXELS = 600;

async function subtitles(side: Side): Promise<string> {
  const t = await createInstance().init({ lng: 'en', resources: { en: { translation: {} } } });
  const words = { side: guide.sides[side], other: guide.sides[side === 'right' ? 'left' : 'right'] };
  const clock = (seconds: number): string => new Date(seconds * 1000).toISOString().slice(11, 23);
  const cues = CHAPTERS.map(({ id, startSeconds, seconds }) => {
    const caption = t(`guide.chapters.${id}.caption`, { ...words, defaultValue: guide.chapters[id].caption });
    return `${clock(startSeconds)} --> ${clock(startSeconds + seconds)}\n${caption}\n`;
  });
  return ['WEBVTT\n', ...cues].join('\n');
}

async function* frames(side: Side): AsyncGenerator<Buffer> {
  for (const { id, seconds } of CHAPTERS) {
    for (let frame = 0; frame < seconds * FRAMES_PER_SECOND; frame += 1) {
      yield await sharp(frameSvg(SCENES[id].draw(frame / FRAMES_PER_SECOND), side))
        .ensureAlpha()
        .raw()
        .toBuffer();
    }
  }
}

async function makeVideo(side: Side, scratch: string): Promise<void> {
  const captions = join(scratch, `${side}.vtt`);
  await writeFile(captions, await subtitles(side));
  const options = [
    `-y -loglevel error -f rawvideo -pix_fmt rgba -s ${FRAME}x${FRAME} -r ${FRAMES_PER_SECOND} -i - -i`.split(' '),
    captions,
    '-vf scale=out_color_matrix=bt709 -colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1'.split(' '),
    '-c:v libx264 -pix_fmt yuv420p -level 3.1 -preset veryslow -refs 5 -tune animation -crf 32 -threads 2'.split(' '),
    // A key frame at each chapter lets a phone jump there at once.
    ['-force_key_frames', CHAPTERS.map(({ startSeconds }) => startSeconds).join(',')],
    '-c:s mov_text -metadata:s:s:0 language=eng -movflags +faststart'.split(' '),
    `assets/videos/${side}.mp4`,
  ].flat();
  const ffmpeg = spawn('ffmpeg', options, { stdio: ['pipe', 'inherit', 'inherit'] });
  const [[exitCode]] = await Promise.all([once(ffmpeg, 'close'), pipeline(frames(side), ffmpeg.stdin)]);
  if (exitCode !== 0) throw new Error(`ffmpeg could not encode the ${side} video.`);
}

async function makeStills(side: Side): Promise<void> {
  await mkdir(`assets/steps/${side}`, { recursive: true });
  for (const { id } of CHAPTERS) {
    await sharp(frameSvg(SCENES[id].draw(SCENES[id].stillAt), side))
      .resize(STILL_PIXELS)
      .png({ colours: 48, dither: 0 })
      .toFile(`assets/steps/${side}/${id}.png`);
  }
}

export async function makeVideos(): Promise<void> {
  // Setting any text in the app's font makes it known to the SVG renderer too.
  await sharp({ text: { text: '.', font: FONT.family, fontfile: require.resolve(FONT.file) } }).toBuffer();
  await mkdir('assets/videos', { recursive: true });
  const scratch = await mkdtemp(join(tmpdir(), 'captions-'));
  for (const side of SIDES) {
    await makeStills(side);
    await makeVideo(side, scratch);
  }
  await rm(scratch, { recursive: true });
}
