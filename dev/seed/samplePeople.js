/** Returns plausible sizes for a talent on `board`, which is 'Women' or 'Men'. */
export function generateSizes(random, board) {
  const eyes = random.pickItem(['Brown', 'Brown', 'Hazel', 'Green', 'Blue']);
  if (board === 'Men') {
    return {
      height_cm: random.pickInteger(182, 192),
      chest_cm: random.pickInteger(92, 102),
      waist_cm: random.pickInteger(74, 83),
      collar_cm: random.pickInteger(37, 41),
      inseam_cm: random.pickInteger(81, 88),
      shoe_eu: random.pickInteger(42, 46),
      suit: random.pickItem(['48', '50', '52']),
      eyes,
    };
  }
  return {
    height_cm: random.pickInteger(172, 182),
    bust_cm: random.pickInteger(79, 92),
    waist_cm: random.pickInteger(59, 70),
    hips_cm: random.pickInteger(87, 99),
    shoe_eu: random.pickInteger(37, 41),
    dress: random.pickItem(['34', '36', '38', '40']),
    eyes,
  };
}

/** Ofcom reserves this range for fiction, so a tap on Call never reaches a real person. */
export function generatePhoneNumber(random) {
  return `+44 7700 900${random.pickInteger(100, 999)}`;
}
