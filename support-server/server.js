const http = require('node:http');
const { storeOnce } = require('./inbox');

const MAX_BYTES = 16 * 1024;

const isText = (value, pattern) => typeof value === 'string' && pattern.test(value);

const isMessage = ({ id, body, replyPhone, createdAt }) =>
  isText(id, /^[\w-]{1,64}$/) &&
  isText(body, /\S/) &&
  (replyPhone === null || isText(replyPhone, /^.{1,40}$/)) &&
  isText(createdAt, /^\d{4}-\d\d-\d\dT/) &&
  !Number.isNaN(Date.parse(createdAt));

/** Resolves to null as soon as the body passes the limit. */
function readBody(request) {
  return new Promise((resolve, reject) => {
    const chunks = [];
    let size = 0;
    request.on('data', (chunk) => {
      size += chunk.length;
      if (size > MAX_BYTES) resolve(null);
      else chunks.push(chunk);
    });
    request.on('end', () => resolve(Buffer.concat(chunks).toString()));
    request.on('error', reject);
  });
}

function parseMessage(text) {
  try {
    const { id, body, replyPhone = null, createdAt } = JSON.parse(text);
    const message = { id, body, replyPhone, createdAt };
    return isMessage(message) ? message : null;
  } catch {
    return null;
  }
}

async function statusFor(request, folder) {
  if (request.method === 'OPTIONS') return 204;
  if (request.method !== 'POST') return 405;
  const text = await readBody(request);
  if (text === null) return 413;
  const message = parseMessage(text);
  if (!message) return 400;
  await storeOnce(folder, message);
  return 204;
}

// The web build posts from another origin. No answer has a body, so there is nothing to leak.
const HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
  Connection: 'close',
};

/** A request handler that keeps each Contact us message as a file in `folder`. */
const answerSupport = (folder) => async (request, response) => {
  const status = await statusFor(request, folder).catch((error) => {
    console.error(error.message);
    return 500;
  });
  response.writeHead(status, HEADERS).end();
};

const createSupportServer = (folder) =>
  http.createServer({ requestTimeout: 15_000, headersTimeout: 10_000 }, answerSupport(folder));

module.exports = { answerSupport, createSupportServer };
