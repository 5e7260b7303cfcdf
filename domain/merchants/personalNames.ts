import { wordSet } from './words';

export const GIVEN_NAMES = wordSet(`
  aaron abel abigail abraham abril adan adela adolfo adrian adriana agustin aide alan alberto aldo
  alejandra alejandro alexis alfonso alfredo alicia alma alondra alonso alvaro amalia amanda ana anahi
  andrea andres angel angela angelica antonia antonio araceli arely ariadna armando arturo aurora axel
  beatriz benjamin berenice bernardo bertha blanca brandon brenda bruno bryan camila carla carlos
  carmen carolina catalina cecilia celia cesar christian cinthia citlali clara claudia concepcion
  consuelo cristian cristina cuauhtemoc cynthia dalia damian daniel daniela david denisse diana diego
  dolores dulce edgar edith eduardo efrain elena elias elisa elizabeth elsa elvira emiliano emilio
  emma emmanuel enrique eric erick erik erika ernesto esmeralda esperanza esteban estefania estela
  esther eugenia eugenio eva evelyn fabian fabiola fatima federico felipe felix fernanda fernando
  fidel francisca francisco frida gabriel gabriela genaro georgina gerardo german gilberto gloria
  gonzalo graciela gregorio griselda guadalupe guillermo gustavo hector hilda horacio hugo humberto
  ignacio ines ingrid irene irma irving isaac isabel ismael israel itzel ivan ivonne jacqueline jaime
  janet javier jazmin jennifer jessica jesus jimena joaquin joel jonathan jorge jose josefina josue
  juan juana judith julia julian julieta julio karen karina karla kevin laura leonardo leonel leticia
  lidia lilia liliana lizbeth lorena lorenzo lourdes lucero lucia luis luisa lupita ma magdalena
  manuel marcela marco marcos margarita maria mariana mariano maribel maricela mario marisol marlene
  marta martha martin mateo mauricio mayra melissa mercedes michelle miguel minerva miriam moises
  monica monserrat montserrat nadia nancy natalia nayeli nestor nicolas noe noemi nora norma octavio
  ofelia olga olivia omar orlando oscar osvaldo pablo pamela paola patricia patricio paula paulina
  pedro perla pilar rafael ramiro ramon raquel raul rebeca regina renata rene reyna ricardo rigoberto
  roberto rocio rodolfo rodrigo rogelio rosa rosalba rosario roxana ruben ruth salvador samantha
  samuel sandra santiago sara saul sebastian sergio silvia socorro sofia sonia susana tania teresa
  tomas ulises uriel valentin valentina valeria vanessa veronica vicente victor victoria virginia
  viridiana viviana wendy ximena xochitl yadira yahir yesenia yolanda zaira`);

export const SURNAMES = wordSet(`
  acosta aguilar aguirre alvarado andrade arellano arias arroyo avila ayala barrera bautista becerra
  beltran bravo cabrera calderon camacho campos cano cardenas carrillo castaneda castillo castro
  cervantes cisneros contreras cordova corona cortes cruz cuevas delgado diaz duran escobar espinosa
  espinoza esquivel estrada figueroa flores franco fuentes galindo gallegos galvan garcia garza guerra
  guerrero guzman herrera huerta ibarra lara leal leon lozano luna macias maldonado medina mejia
  mendoza meza miranda molina montes montoya mora morales moreno munoz nava navarro ochoa olvera
  orozco ortega ortiz osorio pacheco padilla palacios pena pineda ponce quintero ramos rangel reyes
  rios rivas rivera robles rocha rojas romero rosales rosas rubio ruiz salas salazar salgado salinas
  sandoval santos serrano silva solis sosa soto tapia torres trejo trevino valencia valenzuela vargas
  vega velasco vera villa villalobos villanueva villarreal villegas zamora zavala zuniga`);
