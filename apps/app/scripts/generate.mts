import { writeFileSync } from 'node:fs';
import * as mdi from '@mdi/js';
import sharp from 'sharp';

/** Metro keeps every export of a package, so the icons in use are copied out of the 7,000. */
const ICONS =
  `account account-cancel account-group account-multiple-plus alert-circle arrow-left bell bell-outline
  calendar calendar-check calendar-plus calendar-remove camera cash cellphone check chevron-down chevron-right clock-outline
  close cloud-off-outline cog content-copy crosshairs-gps directions download email-outline eye eye-off
  heart-pulse information-outline link-off lock logout magnify map map-marker map-marker-plus minus
  newspaper-variant pencil plus repeat share-variant shield-account signal-cellular-2 city-variant stadium storefront
  tag-outline receipt-text-outline truck-outline credit-card-outline star-outline bookmark-outline cash-refund handshake-outline wallet-outline
  hand-back-right shield-key
  shield-star pin pin-outline poll calendar-sync calendar-import file-table-outline phone-outline bullhorn-outline account-child close-circle help-circle-outline
  chart-timeline-variant swap-vertical account-plus account-search bell-off chevron-left comment-outline delete-outline dots-horizontal emoticon-outline file-document-outline flag-outline forum forum-outline gavel heart heart-outline image-outline send tray-arrow-up tune-variant video-outline
  shoe-sneaker tray-arrow-down play pause stop flag-checkered scale-bathroom watch map-marker-radius content-duplicate
  checkbox-blank-circle-outline check-circle close-circle-outline calendar-arrow-right toolbox-outline undo arrow-expand
  whistle arm-flex clipboard-check-outline arrow-up arrow-down trending-up qrcode map-marker-account food-apple-outline star
  soccer soccer-field run run-fast bike bike-fast tennis tennis-ball racquetball basketball volleyball beach swim hiking walk
  carabiner badminton yoga meditation weight-lifter dumbbell table-tennis handball rugby cricket hockey-sticks hockey-puck
  basketball-hoop baseball football disc golf timer-outline medal rowing kayaking sail-boat surfing ski ski-cross-country
  snowboard skate skateboarding boxing-glove karate dance-ballroom gymnastics horse-human trophy terrain`.split(
    /\s+/,
  );

const paths = ICONS.sort().map((name) => {
  const path = (mdi as Record<string, string>)[
    `mdi-${name}`.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase())
  ];
  if (!path) throw new Error(`There is no icon called ${name}`);
  return `  '${name}': '${path}',`;
});
writeFileSync(
  new URL('../src/ui/icons.generated.ts', import.meta.url),
  `// Written by \`npm run generate\` from Material Design Icons (Apache 2.0).\nexport const ICON_PATHS = {\n${paths.join('\n')}\n};\n`,
);

/** A floodlight whose lit lamps spell an F. `scale` leaves the margin that each platform crops. */
function appIcon(scale: number, background: string, [lit, unlit] = ['#FFB915', '#2A3345']): Buffer {
  const lamps = ['###', '##.', '#..'].flatMap((row, y) =>
    [...row].map(
      (lamp, x) =>
        `<rect x="${x * 22 - 31}" y="${y * 22 - 31}" width="18" height="18" rx="2" fill="${lamp === '#' ? lit : unlit}"/>`,
    ),
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${background}"/><g transform="scale(${scale})">${lamps.join('')}</g></svg>`);
}
const asset = (name: string): string => new URL(`../assets/${name}`, import.meta.url).pathname;
await sharp(appIcon(0.95, '#0F1420')).removeAlpha().toFile(asset('icon.png'));
await sharp(appIcon(0.66, 'none')).toFile(asset('icon-foreground.png'));
await sharp(appIcon(1.4, 'none', ['#FFFFFF', 'none']))
  .resize(96)
  .toFile(asset('icon-notification.png'));
await sharp(appIcon(1.2, '#0F1420')).resize(96).toFile(asset('favicon.png'));
