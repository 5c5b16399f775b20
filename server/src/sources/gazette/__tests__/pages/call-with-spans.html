<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Cabe recurso en el plazo de diez días desde su presentación.</p>
<p>Las solicitudes se dirigirán a la Sra. Subsecretaria en el plazo de quince días hábiles. Se adjuntará un currículum.</p>
<table><thead>
<tr><th rowspan="2">N.º</th><th rowspan="2">Puesto de trabajo</th><th rowspan="2">Localidad</th><th rowspan="2">Nivel</th><th rowspan="2">Comp. esp.</th><th colspan="2">Adscripción</th></tr>
<tr><th>AD</th><th>GR</th></tr>
</thead><tbody>
<tr><td></td><td><p><strong>Consulado General en Tánger</strong></p></td><td></td><td></td><td></td><td></td><td></td></tr>
<tr><td>1</td><td>Canciller –7000011–.</td><td rowspan="2">Tánger.</td><td>24</td><td>10.500,00 €</td><td>AE</td><td>A1/A2</td></tr>
<tr><td>2</td><td>Jefe/Jefa de Negociado de Visados –0700012-.</td><td>18</td><td>5.600,14 €</td><td>AE</td><td>C1/C2</td></tr>
<tr><td></td><td colspan="6">Sección Cultural</td></tr>
<tr><td>3</td><td>Secretario/Secretaria.</td><td>Tánger.</td><td>15</td><td>–</td><td>AE</td><td>C2</td></tr>
<tr><td></td><td colspan="6">Dirección General del Servicio Exterior</td></tr>
<tr><td>4</td><td>Secretario/Secretaria de Embajada (7000014).</td><td>Madrid.</td><td>28</td><td>14.000,00</td><td>AE</td><td>A1</td></tr>
</tbody></table>
</div>
