import { palettes } from '@/constants/theme';

const { ink, textSecondary, controlBorder, border, primary, info } = palettes.light;

/** Paper has its own measures, and must read as well from a black-and-white printer. */
export const slipStyle = `
.slip { color: ${ink}; font: 9.5pt/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
.slip * { box-sizing: border-box; margin: 0; }
header { display: flex; gap: 8mm; padding-bottom: 4mm; border-bottom: 1.5pt solid ${primary}; }
header > div { flex: 1; }
h1 { font-size: 20pt; line-height: 1.3; }
.title { font-size: 13pt; font-weight: 600; }
.kind { color: ${primary}; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
figure { width: 34mm; text-align: center; }
svg { display: block; }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 3mm 6mm; padding: 4mm 0; }
dt, small, figcaption, .imprint { color: ${textSecondary}; font-size: 8pt; }
dd { font-weight: 600; }
.whole { grid-column: 1 / -1; }
h2 { padding: 4mm 0 1mm; font-size: 12pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font: inherit; color: inherit; }
th { border-bottom: 1pt solid ${controlBorder}; font-size: 8pt; text-align: left; }
th:first-child { width: 17%; }
th, td { padding: 1.5mm 3mm 1.5mm 0; vertical-align: top; }
td { border-bottom: 0.5pt solid ${border}; }
tr, .leg { break-inside: avoid; }
tr.long { break-inside: auto; }
.hand-off b { color: ${info}; }
.leg + .leg { margin-top: 1mm; }
.slip .note { margin-top: 1mm; padding-left: 2mm; border-left: 1.5pt solid ${border}; white-space: pre-wrap; }
`;

export const pageStyle = '@page { margin: 16mm; }';
