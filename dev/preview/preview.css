* {
  scrollbar-width: none;
}

body:has(.phone) {
  color-scheme: light dark;
  background: color-mix(in srgb, Canvas 90%, CanvasText);
}

.phone {
  width: 390px;
  height: min(844px, 100% - 40px);
  margin: auto;
  border: 10px solid black;
  border-radius: 52px;
}

/* The filter makes each shape black over a light background and white over a dark one. */
.system-bar {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) brightness(0.85) invert(1) contrast(100);
}

.status-bar {
  inset: 0 28px auto;
  mask:
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='44' height='14'%3E%3Ctext x='4' y='12.5' font-family='sans-serif' font-size='15' font-weight='700'%3E9:41%3C/text%3E%3C/svg%3E")
      left center no-repeat,
    url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' width='52' height='12'%3E%3Cpath d='M1.5 10.5v-2M6.5 10.5v-4M11.5 10.5v-6.5M16.5 10.5v-9' stroke='black' stroke-width='3' stroke-linecap='round'/%3E%3Crect x='26' width='23' height='12' rx='3.5'/%3E%3Crect x='50' y='4' width='2' height='4' rx='1'/%3E%3C/svg%3E")
      right center no-repeat;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}
