import { contract } from '@fieldday/core';
import sharp from 'sharp';

export const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: '#2a6' } });

export async function upload(person, bytes, headers = {}, type = 'image') {
  const { key, uploadUrl } = await person.call(contract.media.startUpload, { body: { type } });
  const response = await fetch(uploadUrl, { method: 'PUT', body: bytes, headers });
  return { key, uploadUrl, status: response.status, reply: await response.json() };
}

export const uploadPhoto = async (person) => upload(person, await blank(64, 48).jpeg().toBuffer());
