// The phrases that say what a question wants, rather than which rows. Search reads the rows' conditions.
// Braces hold alternatives: "{paga,cobra} más" is two phrases. Case and accents are ignored. Model-labelled.
import { Lexicon, type Span } from "@destinos/core";
import { CHAT, SMALL_TALK, VERB_FORMS } from "./chat.ts";

const EARN =
  "{paga,pagan,pague,paguen,cobre,cobren,gane,cobrarías,cobraríamos,percibe,percibiría,pagaría,pagarían,cobra,cobran,cobro,cobrar,cobraría,cobraré,gana,ganan,ganar,ganaría,pay,pays,paid,paying,earn,earns}";
const SALARY =
  "{sueldo,sueldos,salario,salarios,retribución,retribuciones,remuneración,nómina,salary,salaries}";
const ALLOWANCE =
  "{complemento,complementos,específico,específicos,complemento específico,allowance,allowances}";
const CLOSES =
  "{cierra,cierran,cierre,cierren,vence,vencen,termina,terminan,acaba,acaban,finaliza,finalizan}";
const OAS = "{o,a,os,as}";

/** By the names of their cues. */
const PHRASES = {
  // What is asked about.
  postings: `{puesto,puestos} {,de trabajo}|plaza|plazas|destino|destinos|cargo|cargos|rpt|relación de puestos de trabajo
    post|posts|posting|postings|position|positions|role|roles|assignment|assignments|destination|destinations`,
  "postings plain":
    "{hay,no hay} {algo,nada}|qué {hay,tenéis,tienes} en|what {is there,do you have} in|algo {en,para,por}|anything {in,for}|hueco|huecos|opción|opciones|options|oportunidades|opportunities|openings",
  ours: `funcionari${OAS} {,de carrera}|civil {servant,servants}|grupo|grupos|subgrupo|group|groups|trabajar|to work|working
    traslado|trasladarme|destinad${OAS}|posted|transfer|disponible|disponibles|available`,
  gazette: `boe|boletín {,oficial,oficial del estado}|gazette|publicad${OAS}|publicación|publicaciones|publicó
    publicaron|published|publications|{ha,han} salido|salió|salieron|{came,come} out|novedades|ha sacado|what {s,is} new|{algo,hay de} nuevo`,
  "gazette call": `convocó|convocaron|convocan|convoca|han sacado|sacaron|ofertad${OAS}|advertised`,
  deadline: `plazo|plazos|fecha {límite,tope,de cierre}|hasta {cuándo,qué día,qué fecha}|{cuándo,qué día} {,se} ${CLOSES}|${CLOSES} el plazo|último día
    cuánt{o tiempo,os días} {queda,quedan,tengo,me queda,me quedan}|deadline|deadlines|closing {date,dates}|until when
    last day|how long do i have|close|closes|a tiempo|in time to|too late|due|expire|expires`,
  "deadline past": "cuándo {,se} {cerró,cerraron,terminó,acabó,venció}",
  pay: `${EARN}|{,diferencia de} ${SALARY}|neto|netos|bruto|limpio|limpios|net|gross|take home|wage|wages|income|earnings
    {cuánto,qué} {me,} {quedaría,llevaría}|would i make|{make,makes} {in,at,a month,per month}|ingresos|pago|indemnización {,por destino,por residencia}|módulo|irpf|retención|indemnity|income tax|emolumentos|nóminas|paycheck|how much {,money} {would,will,do,could} i {get,make}`,
  allowance: `${ALLOWANCE}|specific {allowance,allowances}`,
  level: "nivel|niveles|level|levels|complemento de destino|rango|rank",
  requirements: `requisito|requisitos|méritos|qué {piden,se pide,exigen,se exige,se necesita,necesito,hace falta} para|qué {cuerpo,cuerpos}
    forma de provisión|cómo se {cubre,provee}|requirement|requirements|qualifications|merits|what {do i need,is needed,is required} {for,to}`,
  jobs: `{oferta,ofertas,bolsa} de {empleo,trabajo}|ofertas laborales|personal {laboral,local}|laborales|contratación local
    {contratado,contratados,contratada,empleado,empleados} {local,locales}|job {offer,offers,ads}
    {no es,no soy,sin ser} funcionari{o,a}|local {staff,jobs,job,hires}|locally {hired,engaged} {,staff}`,
  work: "oferta|ofertas|empleo|empleos|trabajo|trabajos|job|jobs|offer|offers|hiring|contratan|contratando|buscan|necesitan|recruiting|recruit",
  holders: `quién|quiénes|titular|titulares|ocupa|ocupan|ocupaba|ocupó|ocupado|ocupante|ocupantes|desempeña|desde cuándo
    {cómo,} se llama|qué persona|name the|nombre {del,de la}|al frente|dirige|antecesor|antecesora|predecesor|predecesores|historial
    {cuánto,cuánto tiempo,cuántos años} {lleva,llevan}|how long has|{estaba,estuvo,había,fue} antes|anterior|anteriores|sustituyó|quién ganó|who {won,got}|serving|previous|who|whom|holder|holders|holds|held|incumbent|occupies|heads|runs|leads|in charge|name of the|since when|predecessor`,
  cost: `{coste,costo,costes,nivel,carestía,precio} de {,la} vida|cuesta {vivir,la vida}|costaría vivir|precios
    cost of living|living {cost,costs}|cost to live|prices`,
  "cost low": `{,más} barat${OAS}|más {económica,económicas,asequible,asequibles}|asequible|asequibles|menos car${OAS}
    {vive,vivir} con menos dinero|cheap|cheaper|cheapest|{,most,more} affordable|{least,less} expensive`,
  "cost high": `{,más} car${OAS}|{,most,more} expensive|priciest`,
  "cost housing": `alquiler|alquileres|{precio,coste,cuesta} {del,el,un,de los} {alquiler,alquileres}|cuesta alquilar|{cuesta,vale,precio de} {un piso,una casa,un apartamento}
    {precio,coste,cuesta} {de,} la vivienda|rent|rents|housing {cost,costs,prices}|cost of housing`,
  "cost food": `cesta de la compra|{precio,coste,cuesta} {de,} {la comida,los alimentos,la compra}|groceries
    food {prices,costs}|cost of food`,
  housing: "vivienda|housing",
  food: "alimentación|alimentos|food",
  quality: "calidad de vida|cómo se vive|se vive bien|quality of life",
  "quality high": "se vive mejor|mejor se vive|mejor ciudad para vivir|best {city,place} to live",
  "quality low": "se vive peor|peor se vive",

  // In which order. `more` and `less` need something to measure, which `high` and `low` take to be the allowance.
  high: `más {alt,elevad}${OAS}|máxim{o,a}|highest|top|higher|de mayor a menor`,
  low: `más baj${OAS}|mínim{o,a}|lowest|lower|de menor a mayor`,
  more: "más|alto|alta|altos|high|mayor|mayores|largest|biggest|mejor|mejores|most|more|best|better",
  less: "bajo|baja|bajos|low|menor|menores|más pequeño|smallest|peor|peores|least|less|worst",
  "more sorted": `ordenad${OAS} por|{sorted,ordered,ranked} by`,
  "allowance high": `{mejor,mejores,más,bien} {pagad,remunerad,retribuid}${OAS}|más dinero|well paid|buen sueldo|good {pay,salary}|most money`,
  "allowance low": `{peor,menos} {pagad,remunerad,retribuid}${OAS}|${EARN} menos|menos {,se} ${EARN}|menos ${ALLOWANCE}
    menos ${SALARY}`,
  "level low": "menos nivel",
  newest: `últimos|últimas|lo último|{,más} recientes|recientemente|últimamente|latest|newest|{,most} recent|recently`,
  "newest one": "último|última|última vez|{,más} reciente|last|last time",
  oldest: `más antigu${OAS}|oldest|earliest`,
  soonest: `${CLOSES} {antes,primero,pronto,ya}|antes ${CLOSES}|a punto de {cerrar,cerrarse,vencer}|más {urgente,urgentes}
    próxim${OAS} {a,en} {cerrar,vencer}|{close,closes,closing} {first,soon,soonest,next}|about to close`,

  // What leans on the question before.
  followUp: `de {esos,esas,estos,estas,ellos,ellas}|entre {esos,esas,ellos,ellas}|{ese,este} {puesto,destino}|{esa,esta} plaza
    esos puestos|esas plazas|lo mismo|{of,among} {those,these,them}|that {one,post,posting}|the same`,
  "followUp one": "el primero|la primera|the first {,one}",
  there: "allí|ahí|allá|esa ciudad|ese país|that {city,country}",

  // What people say of themselves. After an `aside` comes a place or a procedure that is not a condition.
  aside: `de cara {a,al} {,próximo,la próxima}|{para,pensando en} el próximo|{vivo,vivimos,resido,estoy,estamos} en
    {estoy,estuve,he estado,llevo años} destinad{o,a} en|estuve en|he estado en|mi destino actual es|trabajo ahora en
    {soy,somos} de|mi {mujer,marido,pareja,familia,esposa,esposo,novia,novio} es de|i {am,m} from
    i {live,work,am,m} in|we live in|{am,m,was} {,currently} {based,posted} in|ahead of`,
  moving: `vivir|mudar{me,nos,se}|ir{me,nos}|marchar{me,nos}|move|moving|live|relocate`,
  triennia: "trienio|trienios|triennium|triennia|trienniums",
  children: `hij${OAS}|niñ${OAS}|child|children|kid|kids`,
  service: "años de {antigüedad,servicio,servicios}|years of {service,seniority}",
  years: "años|years",
  // Only a call, an appointment or an offer has a date.
  when: "cuándo|qué {día,fecha}|when|what {date,day}",
  pasivos: "clases pasivas",

  // Questions made of small words that we still cannot answer.
  foreign: `dónde {está,queda} {la embajada,el consulado}|where {is,s} the {,spanish} {embassy,consulate}
    qué {es,son} {el,la,los,las,un,una}|qué {ver,hacer}|que {ver,hacer} en|por qué|cómo {es,ir,puedo,se pide,se solicita}
    cuánt{os,as} {embajadas,consulados,países,ciudades,personas}|how many {embassies,consulates,countries,cities,people}
    países de la {ue,unión europea}|eu countries|what is {a,an}|what to {see,do}|{algo,sitios,cosas,lugares,hay} para {ver,hacer}
    {places,things,anything,something,there} to {see,do}|can i pay|{salario,sueldo} mínimo|minimum {wage,salary}|{al,por lo} menos|at least|lo que no|{dónde,que,países,ciudades} no hay
    {por,per,by} {país,ciudad,región,continente,grupo,country,city,region,group}|{va,van} a {salir,haber,quedar,publicar,convocar}|will {be,there}
    cada cuánto|con qué frecuencia|how often|ocupados|ocupadas|quién es de|cuándo {sale,salen,sacan,convocan,se convoca,se convocan}
    {hay,tengo} que hacer|cuánto {tiempo,} {dura,se está}|cuánta gente|qué tiempo|what time|qué hora|why|how {to,do i,can i}
    {qué,which,what} {país,ciudad,country,city} {tiene,has} {más,the most,most} {puestos,plazas,vacantes,posts,postings}`,
  "chat now": `ahora {,mismo}|actualmente|{a,al} día de hoy|en {este momento,estos momentos,la actualidad}|de momento|por ahora
    {,right} now|currently|at {the moment,present}`,
  chat: CHAT,
  "chat smallTalk": SMALL_TALK,
} as const;

type Split<Names> = Names extends `${infer First} ${infer Rest}` ? First | Split<Rest> : Names;
export type CueName = Split<keyof typeof PHRASES>;

export interface Cue extends Span {
  names: CueName[];
  /** The number before it, as in "tres trienios". */
  count?: number;
}

/** Every phrase that a pattern's braces allow. */
function expand(pattern: string): string[] {
  const [braces, choices = ""] = /\{([^{}]*)\}/.exec(pattern) ?? [];
  if (!braces) return [pattern];
  return choices.split(",").flatMap((choice) => expand(pattern.replace(braces, choice)));
}

export function phrasesOf(patterns: string): string[] {
  return patterns
    .split(/[|\n]/)
    .flatMap(expand)
    .filter((phrase) => phrase.trim());
}

export const CUES = new Lexicon<CueName[]>();
for (const [names, patterns] of Object.entries(PHRASES)) {
  const meaning = names.split(" ") as CueName[];
  for (const phrase of phrasesOf(patterns)) CUES.addExactly(phrase, meaning);
}

/** The words that a slip may be corrected to. Short chat is left out: too many real words are one slip from it. */
export const CORRECTABLE = [...CUES.words].filter(
  (word) => word.length > 6 || CUES.longestAt([word], 0)?.meanings[0]?.[0] !== "chat",
);

for (const form of VERB_FORMS) CUES.addExactly(form, ["chat"]);
