export const MOVING_BRANDS = {
  transport: `
    Uber = ubr* | uber trip | uber rides | uber bv, DiDi = didi rides | didi mobility, Cabify, inDrive
    Lyft, Ecobici, MiBici, Metrobús, Mexibús, Tren Suburbano, Jetty, Urbvan, Capufe, IAVE, TeleVía
    Tag Pase = pase urbano | pase tag, Viapass, Parkimovil, Kigo, AutoZone, Refaccionaria California = refacc california`,
  fuel: `
    Pemex = pemex*, Oxxo Gas = servicios gasolineros de mexico, Costco Gas = costco gasolinera, Shell, BP
    Mobil = exxon mobil, G500, Petro Seven = petro 7, Repsol, Chevron, TotalEnergies, Hidrosina
    Gulf, Rendichicas, Orsan, La Gas, Gasmart, Akron, Redco, Full Gas, Corpogas, Texaco, Lodemo`,
  travel: `
    Aeroméxico = aerovias de mexico, Volaris = volaris* | concesionaria vuela, Magnicharters, Iberia, Avianca
    Viva Aerobus = aeroenlaces | viva aerob, Mexicana de Aviación, American Airlines, United Airlines
    Delta Air Lines = delta air, Air France, Air Canada, Copa Airlines = copa air, Lufthansa, KLM, Ryanair
    Airbnb = airbnb*, Booking.com = booking, Expedia, Despegar, Best Day, PriceTravel, Vrbo, Agoda, Trip.com
    Hoteles.com = hotels com, ADO, ETN, Primera Plus, Ómnibus de México, Estrella Blanca, ClickBus
    Estrella Roja, Estrella de Oro, Pullman de Morelos, Tren Maya, FlixBus, Fiesta Inn, City Express
    Fiesta Americana, Camino Real, Holiday Inn, Marriott, Hilton, Hyatt, Hampton Inn, Best Western
    Hertz, Avis, Europcar, Sixt`,
};
