<section class="card centered">
  <h1>{{title}}</h1>
  <p>{{message}}</p>
</section>
