export const en = {
  title: "Service centers",
  showMore: "Show more centers",
  origin: {
    label: "ZIP code",
    useDevice: "Use my location",
    prompt: "Enter a ZIP code to see the nearest centers.",
    locating: "Finding your location…",
    nearDevice: "Nearest to your location",
    nearPlace: "Nearest to {{place}}",
    permissionDenied:
      "Location is off for Milepost. Enter a ZIP code, or allow location in your phone's settings.",
    positionUnavailable: "We couldn't find your location. Enter a ZIP code instead.",
    unknownZipCode: "We don't know that ZIP code. Check it, or try one nearby.",
    zipCodesUnavailable: "We couldn't look up that ZIP code. Type it again.",
  },
  card: {
    title: "{{number}} · {{name}}",
    distance: "{{miles}} mi",
    openSlots_one: "{{count}} open time",
    openSlots_other: "{{count}} open times",
    noOpenSlots: "No open times. Call to ask.",
    earliest: "Earliest {{time}}",
    call: "Call",
    directions: "Directions",
  },
  services: { install: "Installation", calibrate: "Calibration", remove: "Removal" },
  hours: {
    title: "Hours ({{timeZone}})",
    openUntil: "Open until {{time}}",
    opensToday: "Closed · Opens at {{time}}",
    opensTomorrow: "Closed · Opens tomorrow at {{time}}",
    opensOn: "Closed · Opens {{date}} at {{time}}",
    closed: "Closed",
  },
  weekdays: { mon: "Mon", tue: "Tue", wed: "Wed", thu: "Thu", fri: "Fri", sat: "Sat", sun: "Sun" },
  map: {
    label: "Map of service centers",
    pin: "Map pin {{number}}, {{name}}",
    cluster: "{{count}} centers here. Zoom in.",
    clusterCount: "×{{count}}",
    zoomIn: "Zoom in",
    zoomOut: "Zoom out",
    attribution: "© OpenStreetMap · GeoNames",
    unavailable: "The map couldn't load. The list still works.",
  },
  empty: {
    title: "No centers to show",
    message: "Call us and we'll find a place for your visit.",
  },
  credits: {
    title: "Map and ZIP code data",
    openStreetMap:
      "Roads and water: © OpenStreetMap contributors, under the Open Database License (openstreetmap.org/copyright).",
    geoNames: "Place names and ZIP codes: adapted from GeoNames (geonames.org), under CC BY 4.0.",
    publicDomain:
      "Borders and further ZIP codes: US Census Bureau and Natural Earth, public domain.",
  },
};
