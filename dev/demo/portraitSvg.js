const SKIN_COLORS = {
  fair: '#F3D3BF',
  light: '#E8BE9C',
  tan: '#CD9868',
  brown: '#A06B44',
  deep: '#70472E',
};
const HAIR_COLORS = {
  Black: '#1C1819',
  'Dark brown': '#38261D',
  Brown: '#63432C',
  Auburn: '#96431F',
  Blonde: '#D2AC62',
  Silver: '#B9BCC2',
};

const CENTER_PARTING = '<path d="M95 178Q84 88 150 86T205 178Q194 136 150 116Q106 136 95 178"/>';
const ROUND_HAIRLINE = '<path d="M97 172Q88 92 150 92T203 172Q198 124 150 122T97 172"/>';

/** Each style has a layer behind the head and a layer in front of it. */
const HAIR_STYLES = {
  long: ['<path d="M84 170Q80 82 150 82T216 170L228 330H72Z"/>', CENTER_PARTING],
  bob: [
    '<path d="M82 170Q80 82 150 82T218 170L220 240Q150 268 80 240Z"/>',
    '<path d="M94 170Q86 88 150 88T206 170L196 146H104Z"/>',
  ],
  bun: ['<circle cx="150" cy="76" r="28"/>', CENTER_PARTING],
  curly: [
    '<circle cx="150" cy="146" r="72" stroke="currentColor" stroke-width="34" stroke-linecap="round" stroke-dasharray="0.1 22.5"/>',
    ROUND_HAIRLINE,
  ],
  short: [
    '',
    '<path d="M97 176Q82 110 116 96Q150 72 186 94Q218 108 203 176L192 130Q150 138 112 124Z"/>',
  ],
  cropped: ['', ROUND_HAIRLINE],
};

/** Draws a 3:4 head-and-shoulders illustration. */
export function drawPortraitSvg({ skinTone, hairColor, hairStyle }, { backdropColor, shirtColor }) {
  const skin = SKIN_COLORS[skinTone];
  const hair = HAIR_COLORS[hairColor];
  const [backHair, frontHair] = HAIR_STYLES[hairStyle];
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="${backdropColor}"/>
    <circle cx="150" cy="180" r="135" fill="#fff" opacity=".25"/>
    <g fill="${hair}" color="${hair}">${backHair}</g>
    <path d="M20 400Q24 310 118 288H182Q276 310 280 400Z" fill="${shirtColor}"/>
    <path d="M128 220H172Q170 276 184 289Q150 330 116 289Q130 276 128 220" fill="${skin}"/>
    <path d="M128 228H172V252Q150 272 128 248Z" opacity=".14"/>
    <g fill="${skin}">
      <ellipse cx="98" cy="182" rx="8" ry="14"/><ellipse cx="202" cy="182" rx="8" ry="14"/>
      <path d="M99 165Q99 102 150 102T201 165Q201 215 176 238Q150 258 124 238Q99 215 99 165"/>
    </g>
    <g fill="${hair}">${frontHair}</g>
    <path d="M116 174Q127 164 138 175Q127 181 116 174M184 174Q173 164 162 175Q173 181 184 174" fill="#FAF4EE"/>
    <g fill="#2A1C16"><circle cx="127" cy="173" r="4.5"/><circle cx="173" cy="173" r="4.5"/></g>
    <g fill="none" stroke="#2A1C16" stroke-linecap="round" stroke-width="2">
      <path d="M115 174Q127 163 138 174M185 174Q173 163 162 174"/>
      <path d="M113 159Q125 152 139 158M187 159Q175 152 161 158" stroke-width="3" opacity=".7"/>
      <path d="M142 199Q150 205 158 199" opacity=".35"/>
    </g>
    <path d="M134 219Q144 211 150 214Q156 211 166 219Q150 232 134 219" fill="#9E3F42" opacity=".75"/>
  </svg>`;
}
