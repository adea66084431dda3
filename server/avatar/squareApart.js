// A program that squares one picture, from its input to its output. It writes nothing if the picture is damaged.
const { buffer } = require('node:stream/consumers');

const { square } = require('./square');

buffer(process.stdin)
  .then((upload) => square(upload, Number(process.argv[2])).catch(() => ''))
  .then((jpeg) => process.stdout.write(jpeg));
