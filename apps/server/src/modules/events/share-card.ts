import { type SharedEvent, SPORT_NAMES, spotsLabel } from '@fieldday/core';
import escapeHtml from 'escape-html';
import { DateTime } from 'luxon';
import sharp, { type OverlayOptions } from 'sharp';
import type { Ctx } from '../../platform/context';
import type { Preview } from '../../platform/http/web-app';
import { FONT_FILE } from '../../platform/package';

/** A preview has no reader to ask for a zone, so it gives the time at the place. */
const whenAtPlace = ({ startsAt, timeZone }: SharedEvent): string =>
  DateTime.fromISO(startsAt, { zone: timeZone, locale: 'en-GB' }).toFormat('ccc d LLL, HH:mm');

export function previewOf(ctx: Ctx, event: SharedEvent, token: string): Preview {
  return {
    title: event.title,
    description: [whenAtPlace(event), event.placeName, spotsLabel(event)].join(' · '),
    imageUrl: `${ctx.config.publicUrl}/shared-events/${token}/card.png`,
  };
}

const [INK, AMBER, WHITE, QUIET] = ['#0F1420', '#FFB915', '#F2F4F8', '#A3ADC0'];

const BACKGROUND = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
  <rect width="1200" height="630" fill="${INK}"/>
  <path d="M1100 70 640 630h560V300z" fill="${AMBER}" opacity=".1"/>
  <g fill="none" stroke="#2A3345" stroke-width="4"><circle cx="1040" cy="630" r="170"/><path d="M1040 330v300"/></g>
  <path d="M1052 48h26v26h-26zm34 0h26v26h-26zm34 0h26v26h-26zm-68 34h26v26h-26zm34 0h26v26h-26zm-34 34h26v26h-26z" fill="${AMBER}"/>
  <path d="M1120 82h26v26h-26zm-34 34h26v26h-26zm34 0h26v26h-26z" fill="#2A3345"/>
</svg>`);

/** Text that shrinks to fit its box. */
function textAt(top: number, height: number, color: string, text: string): OverlayOptions {
  const markup = `<span foreground="${color}">${escapeHtml(text)}</span>`;
  return {
    input: {
      text: {
        text: markup,
        font: 'Saira SemiBold',
        fontfile: FONT_FILE,
        width: 940,
        height,
        rgba: true,
        wrap: 'word-char',
      },
    },
    left: 72,
    top,
  };
}

export function drawShareCard(event: SharedEvent): Promise<Buffer> {
  const sports = event.sports.map((sport) => SPORT_NAMES[sport]).join(' · ');
  return sharp(BACKGROUND)
    .composite([
      textAt(64, 26, QUIET, `Fieldday · ${sports}`.toUpperCase()),
      textAt(132, event.title.length > 22 ? 190 : 96, WHITE, event.title),
      textAt(376, 60, AMBER, whenAtPlace(event)),
      textAt(460, 38, WHITE, event.placeName),
      textAt(530, 34, QUIET, spotsLabel(event)),
    ])
    .png()
    .toBuffer();
}
