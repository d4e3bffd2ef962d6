body { --accent: #5b34da; --soft: #efeafe; --background: #f6f6fb; --surface: #fff; --border: #e5e5f0; --text: #12142b; --muted: #62667f; }
body.ride { --accent: #2153df; --soft: #e7eeff; }
body.food { --accent: #bf3c06; --soft: #ffeee3; }

@media (prefers-color-scheme: dark) {
  body { --accent: #b3a0ff; --soft: #2d3050; --background: #0e1022; --surface: #1a1c33; --border: #2d3050; --text: #f3f4fb; --muted: #a5a9c4; }
  body.ride { --accent: #8fb0ff; --soft: #2d3050; }
  body.food { --accent: #ffa574; --soft: #2d3050; }
}

* { box-sizing: border-box; margin: 0; padding: 0; }
body { background: var(--background); color: var(--text); font: 500 15px/1.4 system-ui, sans-serif; }

header { padding: 20px max(20px, 50% - 210px) 64px; background: linear-gradient(#0e1330, #1f2370 55%, #3a2fa8); color: #fff; }
.brand { display: flex; align-items: center; gap: 8px; font-size: 20px; font-weight: 800; }
.brand svg { width: 30px; fill: none; stroke: #fff; stroke-width: 13; stroke-linecap: round; stroke-linejoin: round; }
.brand circle { stroke: #ffc75e; stroke-width: 8.5; }
.live { margin-left: auto; padding: 4px 12px; border-radius: 99px; background: #62d99b; color: #0e1022; font-size: 12px; }

.route { display: block; margin-top: 36px; fill: none; stroke: #fff; stroke-width: 6; stroke-linecap: round; }
.route circle, .route rect { fill: #1f2370; }
.remaining { stroke-dasharray: 0 4; stroke-opacity: 0.45; stroke-width: 5; }
/* A zero-length dash with a round cap draws a dot at the dash offset. */
.marker { stroke: #ffc75e; stroke-dasharray: 0 200; stroke-width: 22; }
.stops { display: flex; justify-content: space-between; font-size: 13px; font-weight: 700; }

section { display: grid; gap: 20px; width: min(100% - 32px, 460px); margin: -40px auto 32px; padding: 20px; border: 1px solid var(--border); border-radius: 28px; background: var(--surface); }
.row { display: flex; align-items: center; gap: 12px; }
.text { flex: 1; overflow-wrap: anywhere; }
h1 { font-size: 22px; font-weight: 800; line-height: 1.2; letter-spacing: -0.02em; }
.type { color: var(--accent); font-size: 13px; font-weight: 700; }
.muted { color: var(--muted); font-size: 13px; }
.eta { min-width: 60px; padding: 8px; border-radius: 16px; background: var(--accent); color: var(--surface); font-size: 12px; font-weight: 700; text-align: center; }
.eta strong { display: block; font-size: 22px; line-height: 1.1; }

ol { display: flex; gap: 6px; list-style: none; }
li { flex: 1; color: var(--muted); font-size: 12px; }
li::before { content: ''; display: block; height: 5px; margin-bottom: 6px; border-radius: 3px; background: var(--border); }
li.reached::before { background: var(--accent); }
li[aria-current] { color: var(--accent); font-weight: 700; }

.driver { padding: 12px; border: 1px solid var(--border); border-radius: 16px; }
.avatar { display: grid; place-items: center; width: 44px; height: 44px; border-radius: 50%; background: var(--soft); color: var(--accent); font-size: 17px; font-weight: 800; }
.plate { padding: 3px 8px; border: 1.5px solid; border-radius: 8px; font-size: 14px; font-weight: 800; }
.offline { padding: 10px 20px; background: #fff2d6; color: #935200; font-size: 13px; font-weight: 700; text-align: center; }
