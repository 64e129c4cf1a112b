import type { Scene } from './elements';
import { drawConcert, drawCourtyard, drawFestival, drawGallery } from './scenes/culture';
import {
  drawAmphitheater,
  drawIronTower,
  drawMosque,
  drawPagoda,
  drawToriiGates,
} from './scenes/landmarks';
import {
  drawBay,
  drawCoast,
  drawDesert,
  drawFields,
  drawMountains,
  drawWaterfall,
} from './scenes/nature';
import {
  drawBridge,
  drawLanternAlley,
  drawMarket,
  drawOldTown,
  drawSkyline,
  drawTram,
} from './scenes/streets';
import { drawCafeTable, drawNoodleBowl, drawPastries, drawSharedDishes } from './scenes/tables';

export interface Illustration {
  drawScene: Scene;
  isNight?: boolean;
}

/** The file name also seeds the layout, so two uses of a scene differ. */
export const ILLUSTRATIONS = {
  'isle-of-skye.jpg': { drawScene: drawMountains },
  'torres-del-paine.jpg': { drawScene: drawMountains },
  'turquoise-mountain-lake.jpg': { drawScene: drawMountains },
  'kazbegi-hilltop-church.jpg': { drawScene: drawMountains },
  'cape-town-table-mountain.jpg': { drawScene: drawMountains },
  'ha-long-bay.jpg': { drawScene: drawBay },
  'turquoise-cove.jpg': { drawScene: drawBay },
  'rio-de-janeiro-sugarloaf.jpg': { drawScene: drawBay },
  'positano-dusk.jpg': { drawScene: drawCoast },
  'riomaggiore-cliff-houses.jpg': { drawScene: drawCoast },
  'norway-fishing-village.jpg': { drawScene: drawCoast },
  'iceland-waterfall.jpg': { drawScene: drawWaterfall },
  'provence-lavender.jpg': { drawScene: drawFields },
  'bali-rice-terraces.jpg': { drawScene: drawFields },
  'marrakech-koutoubia-sunset.jpg': { drawScene: drawDesert },
  'granada-alhambra.jpg': { drawScene: drawDesert },
  'kyoto-yasaka-pagoda.jpg': { drawScene: drawPagoda },
  'bangkok-temple-roofs.jpg': { drawScene: drawPagoda },
  'seoul-gyeongbokgung.jpg': { drawScene: drawPagoda },
  'seoul-painted-eaves.jpg': { drawScene: drawPagoda },
  'kyoto-wooden-street.jpg': { drawScene: drawPagoda },
  'kyoto-fushimi-inari.jpg': { drawScene: drawToriiGates },
  'istanbul-waterfront-sunset.jpg': { drawScene: drawMosque },
  'rome-colosseum-dusk.jpg': { drawScene: drawAmphitheater },
  'rome-colosseum-arches.jpg': { drawScene: drawAmphitheater },
  'paris-eiffel-tower.jpg': { drawScene: drawIronTower },
  'paris-pont-alexandre.jpg': { drawScene: drawIronTower },
  'lisbon-tram.jpg': { drawScene: drawTram },
  'lisbon-tram-narrow-street.jpg': { drawScene: drawTram },
  'lisbon-alfama-rooftops.jpg': { drawScene: drawOldTown },
  'porto-ribeira.jpg': { drawScene: drawOldTown },
  'istanbul-galata-tower.jpg': { drawScene: drawOldTown },
  'barcelona-sagrada-familia.jpg': { drawScene: drawOldTown },
  'porto-dom-luis-bridge.jpg': { drawScene: drawBridge },
  'rome-tiber-bridges.jpg': { drawScene: drawBridge },
  'tokyo-skyline-fuji.jpg': { drawScene: drawSkyline },
  'tokyo-skytree-carp-streamers.jpg': { drawScene: drawSkyline },
  'mexico-city-torre-latinoamericana.jpg': { drawScene: drawSkyline },
  'new-york-statue-of-liberty.jpg': { drawScene: drawSkyline },
  'new-york-skyline-dusk.jpg': { drawScene: drawSkyline, isNight: true },
  'new-york-empire-state-night.jpg': { drawScene: drawSkyline, isNight: true },
  'tokyo-shibuya-crossing.jpg': { drawScene: drawSkyline, isNight: true },
  'japan-lantern-alley.jpg': { drawScene: drawLanternAlley, isNight: true },
  'japan-restaurant-front-night.jpg': { drawScene: drawLanternAlley, isNight: true },
  'tokyo-shinjuku-neon.jpg': { drawScene: drawLanternAlley, isNight: true },
  'bangkok-tuk-tuks-night.jpg': { drawScene: drawLanternAlley, isNight: true },
  'covered-food-market.jpg': { drawScene: drawMarket },
  'fruit-market-stall.jpg': { drawScene: drawMarket },
  'hanoi-street-market.jpg': { drawScene: drawMarket },
  'marrakech-jemaa-el-fnaa.jpg': { drawScene: drawMarket },
  'ramen-bowl.jpg': { drawScene: drawNoodleBowl },
  'mezze-table.jpg': { drawScene: drawSharedDishes },
  'vegetable-bowl.jpg': { drawScene: drawSharedDishes },
  'cheese-board.jpg': { drawScene: drawSharedDishes },
  'meringue-tart.jpg': { drawScene: drawPastries },
  'bakery-loaves.jpg': { drawScene: drawPastries },
  'strawberry-eclairs.jpg': { drawScene: drawPastries },
  'egg-toast.jpg': { drawScene: drawPastries },
  'cafe-espresso.jpg': { drawScene: drawCafeTable },
  'cafe-interior.jpg': { drawScene: drawCafeTable },
  'cafe-latte-art.jpg': { drawScene: drawCafeTable },
  'cafe-pour-over.jpg': { drawScene: drawCafeTable },
  'cafe-sign.jpg': { drawScene: drawCafeTable },
  'cafe-three-coffees.jpg': { drawScene: drawCafeTable },
  'concert-crowd.jpg': { drawScene: drawConcert, isNight: true },
  'club-light-show.jpg': { drawScene: drawConcert, isNight: true },
  'open-air-concert.jpg': { drawScene: drawConcert, isNight: true },
  'city-fireworks.jpg': { drawScene: drawFestival, isNight: true },
  'sky-lantern-festival.jpg': { drawScene: drawFestival, isNight: true },
  'tallinn-christmas-market.jpg': { drawScene: drawFestival, isNight: true },
  'prague-christmas-tree.jpg': { drawScene: drawFestival, isNight: true },
  'museum-white-ramp.jpg': { drawScene: drawGallery },
  'gallery-spiral-staircase.jpg': { drawScene: drawGallery },
  'london-victoria-and-albert-museum.jpg': { drawScene: drawGallery },
  'stockholm-library.jpg': { drawScene: drawGallery },
  'boston-gardner-museum-courtyard.jpg': { drawScene: drawCourtyard },
  'chefchaouen-blue-steps.jpg': { drawScene: drawCourtyard },
  'seville-plaza-de-espana.jpg': { drawScene: drawCourtyard },
  'barcelona-stained-glass.jpg': { drawScene: drawCourtyard },
  'barcelona-rooftop-mosaic.jpg': { drawScene: drawCourtyard },
} satisfies Record<string, Illustration>;

export type PictureFileName = keyof typeof ILLUSTRATIONS;

/** Each clip in `dev/seed/videos` pans across its poster's illustration. */
export const VIDEO_POSTERS = {
  'lisbon-tram-pan.mp4': 'lisbon-tram.jpg',
  'iceland-waterfall-pan.mp4': 'iceland-waterfall.jpg',
} satisfies Record<string, PictureFileName>;

export type VideoFileName = keyof typeof VIDEO_POSTERS;
