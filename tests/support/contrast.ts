function parseChannels(hexColor: string) {
  const [red, green, blue, alpha = 255] = hexColor
    .match(/[0-9a-f]{2}/gi)
    .map((digits) => parseInt(digits, 16));
  return { channels: [red, green, blue], opacity: alpha / 255 };
}

/** `layers` are `#RRGGBB` or `#RRGGBBAA`, bottom first. */
function compositeLayers(layers: string[]) {
  return layers
    .map(parseChannels)
    .reduce(
      (below, { channels, opacity }) =>
        channels.map((channel, index) => channel * opacity + below[index] * (1 - opacity)),
      [0, 0, 0],
    );
}

function calculateLuminance(channels: number[]) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio of `textColor` on `backgroundLayers`, which are listed bottom first. */
export function calculateContrast(textColor: string, backgroundLayers: string[]) {
  const luminances = [[textColor], backgroundLayers].map(compositeLayers).map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
