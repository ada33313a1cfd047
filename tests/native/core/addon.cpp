// The audio library's C++ core as a Node addon. Each function does what one of its JSI objects does.
#include <audioapi/core/AudioContext.h>
#include <audioapi/core/AudioParam.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/sources/AudioBufferSourceNode.h>
#include <audioapi/events/IAudioEventHandlerRegistry.h>
#include <audioapi/ios/core/IOSAudioPlayer.h>
#include <audioapi/types/NodeOptions.h>
#include <node_api.h>

using namespace audioapi;

/// Keeps the ids of the listeners to call until JavaScript asks for them.
struct Events : IAudioEventHandlerRegistry {
  std::deque<uint64_t> due;

  uint64_t registerHandler(AudioEvent, const std::shared_ptr<facebook::jsi::Function> &) override {
    return 0;
  }
  void unregisterHandler(AudioEvent, uint64_t) override {}
  bool dispatchEvent(AudioEvent, uint64_t id, AudioEventPayload &&) noexcept override {
    due.push_back(id);
    return true;
  }
  bool dispatchEventFromAudioThread(AudioEvent event, uint64_t id, AudioEventPayload &&payload) noexcept override {
    return dispatchEvent(event, id, std::move(payload));
  }
};

/// One context. JavaScript knows it, and each of its nodes, by a number.
struct Engine {
  std::shared_ptr<Events> events = std::make_shared<Events>();
  std::shared_ptr<AudioContext> context;
  IOSAudioPlayer *player;
  std::vector<std::shared_ptr<AudioNode>> nodes;

  size_t keep(std::shared_ptr<AudioNode> node) {
    nodes.push_back(node);
    return nodes.size() - 1;
  }
};

// Never destroyed, because the core's threads outlive static objects.
static auto &engines = *new std::map<int, Engine>;

/// The arguments of one call: an engine's number, often a node's, and then the rest.
struct Call {
  napi_env env;
  napi_value arguments[5];

  double number(int at) const {
    double value = 0;
    napi_get_value_double(env, arguments[at], &value);
    return value;
  }
  std::span<float> frames(int at) const {
    void *data = nullptr;
    size_t length = 0;
    napi_get_typedarray_info(env, arguments[at], nullptr, &length, &data, nullptr, nullptr);
    return {static_cast<float *>(data), length};
  }
  Engine &engine() const { return engines[number(0)]; }
  AudioContext &context() const { return *engine().context; }
  auto node(int at = 1) const { return engine().nodes.at(number(at)); }
  auto source() const { return std::static_pointer_cast<AudioBufferSourceNode>(node()); }
  auto gain() const { return std::static_pointer_cast<GainNode>(node())->getGainParam(); }

  /// Queues a method call for the audio thread. False if the queue was full and dropped it.
  bool send(auto... parts) const {
    return context().scheduleAudioEvent([=](BaseAudioContext &) { std::invoke(parts...); });
  }
};

static double openContext(const Call &call) {
  auto &engine = call.engine();
  engine.context = std::make_shared<AudioContext>(call.number(1), engine.events, RuntimeRegistry{});
  engine.context->initialize();
  engine.player = IOSAudioPlayer::latest;
  return engine.keep(engine.context->getDestination());
}

static double setBuffer(const Call &call) {
  const auto frames = call.frames(2);
  const auto rate = call.context().getSampleRate();
  const auto copy = std::make_shared<AudioBuffer>(frames.size(), 1, rate);
  copy->getChannel(0)->copy(frames.data(), 0, 0, frames.size());
  const auto quantum = std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, 1, rate);
  return call.send(&AudioBufferSourceNode::setBuffer, call.source(), copy, quantum);
}

/// False if the output does not run.
static double render(const Call &call) {
  auto &player = *call.engine().player;
  const auto block = call.frames(1);
  for (size_t at = 0; player.isRunning() && at < block.size(); at += RENDER_QUANTUM_SIZE) {
    std::copy_n(player.pull(), RENDER_QUANTUM_SIZE, &block[at]);
  }
  return player.isRunning();
}

/// Zero if no listener is due.
static double nextListener(const Call &call) {
  auto &due = call.engine().events->due;
  if (due.empty()) return 0;
  const auto id = due.front();
  due.pop_front();
  return id;
}

using Function = std::function<double(const Call &)>;

static const std::map<std::string, Function> FUNCTIONS = {
    {"open", openContext},
    {"setBuffer", setBuffer},
    {"render", render},
    {"nextListener", nextListener},
    {"currentTime", [](auto &call) { return call.context().getCurrentTime(); }},
    {"state", [](auto &call) { return static_cast<int>(call.context().getState()); }},
    {"resume", [](auto &call) { return call.context().resume(); }},
    {"suspend", [](auto &call) { return call.context().suspend(); }},
    {"close", [](auto &call) { return call.context().close(), true; }},
    {"connect", [](auto &call) { return call.node(1)->connect(call.node(2)), true; }},
    {"forget", [](auto &call) { return call.engine().nodes.at(call.number(1)).reset(), true; }},
    {"createGain", [](auto &call) { return call.engine().keep(call.context().createGain(GainOptions())); }},
    {"createBufferSource", [](auto &call) {
       const AudioBufferSourceOptions options{BaseAudioBufferSourceOptions()};
       return call.engine().keep(call.context().createBufferSource(options));
     }},
    {"start", [](auto &call) {
       return call.send([source = call.source(), when = call.number(2)] { source->start(when, 0, -1); });
     }},
    {"stop", [](auto &call) { return call.send(&AudioBufferSourceNode::stop, call.source(), call.number(2)); }},
    {"setOnEnded", [](auto &call) { return call.source()->assignOnEndedCallbackId(call.number(2)), true; }},
    {"setValueAtTime", [](auto &call) {
       return call.send(&AudioParam::setValueAtTime, call.gain(), call.number(2), call.number(3));
     }},
    {"setTargetAtTime", [](auto &call) {
       return call.send(&AudioParam::setTargetAtTime, call.gain(), call.number(2), call.number(3), call.number(4));
     }},
    {"cancelScheduledValues", [](auto &call) {
       return call.send(&AudioParam::cancelScheduledValues, call.gain(), call.number(2));
     }},
    {"takePlace", [](auto &call) { return call.send([] {}); }},
};

static napi_value dispatch(napi_env env, napi_callback_info info) {
  Call call{env};
  size_t count = std::size(call.arguments);
  void *function;
  napi_get_cb_info(env, info, &count, call.arguments, nullptr, &function);
  napi_value result;
  napi_create_double(env, (*static_cast<Function *>(function))(call), &result);
  return result;
}

NAPI_MODULE_INIT() {
  for (auto &[name, function] : FUNCTIONS) {
    napi_value value;
    napi_create_function(env, name.c_str(), name.size(), dispatch, const_cast<Function *>(&function), &value);
    napi_set_named_property(env, exports, name.c_str(), value);
  }
  return exports;
}
